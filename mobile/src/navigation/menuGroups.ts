import { hasRole, type Actor } from '@sampan/domain/staff/policy';
import type { Role } from '@sampan/domain/staff/schema';
import type { TFunction } from 'i18next';

import type { IconName } from '../components/Icon';
import type { ScreenParams } from './routeTypes';

export type ParameterlessRoute = {
  [Name in keyof ScreenParams]: undefined extends ScreenParams[Name] ? Name : never;
}[keyof ScreenParams];

export interface MenuItem {
  route: ParameterlessRoute;
  label: string;
  icon: IconName;
  group: (typeof MENU_GROUPS)[number];
  minimumRole?: Role;
}

const MENU_GROUPS = ['work', 'management', 'account'] as const;

function listMenuItems(t: TFunction): MenuItem[] {
  return [
    { route: 'Sync', label: t('sync.title'), icon: 'sync', group: 'work' },
    { route: 'ProfileEdit', label: t('account.editProfile'), icon: 'person', group: 'account' },
  ];
}

/** The links of the drawer and of the Me tab that `actor` may open. */
export function getMenuGroups(t: TFunction, actor: Actor) {
  const items = listMenuItems(t).filter(({ minimumRole }) =>
    hasRole(actor, minimumRole ?? 'staff'),
  );
  return MENU_GROUPS.map((group) => ({
    title: t(`common.menuGroups.${group}`),
    items: items.filter((item) => item.group === group),
  })).filter((group) => group.items.length > 0);
}
