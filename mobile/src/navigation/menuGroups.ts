import { hasRole, type Actor } from '@sampan/domain/staff/policy';
import type { Role } from '@sampan/domain/staff/schema';
import type { TFunction } from 'i18next';

import type { IconName } from '../components/Icon';
import type { ScreenParams } from './routeTypes';

type ParameterlessRoute = {
  [Name in keyof ScreenParams]: undefined extends ScreenParams[Name] ? Name : never;
}[keyof ScreenParams];

interface MenuItem {
  route: ParameterlessRoute;
  label: string;
  icon: IconName;
  group: (typeof MENU_GROUPS)[number];
  minimumRole?: Role;
}

const MENU_GROUPS = ['work', 'management', 'account'] as const;

function listMenuItems(t: TFunction): MenuItem[] {
  return [
    { route: 'Today', label: t('today.title'), icon: 'sunny', group: 'work' },
    { route: 'Insights', label: t('insights.title'), icon: 'stats-chart', group: 'work' },
    { route: 'Import', label: t('import.title'), icon: 'cloud-upload', group: 'work' },
    { route: 'Trash', label: t('trash.title'), icon: 'trash', group: 'work' },
    { route: 'Sync', label: t('sync.title'), icon: 'sync', group: 'work' },
    {
      route: 'Staff',
      label: t('staff.title'),
      icon: 'id-card',
      group: 'management',
      minimumRole: 'manager',
    },
    {
      route: 'HandOver',
      label: t('handOver.title'),
      icon: 'swap-horizontal',
      group: 'management',
      minimumRole: 'manager',
    },
    {
      route: 'Duplicates',
      label: t('merge.duplicates'),
      icon: 'git-merge',
      group: 'management',
      minimumRole: 'manager',
    },
    {
      route: 'Templates',
      label: t('templates.title'),
      icon: 'chatbox-ellipses',
      group: 'management',
      minimumRole: 'manager',
    },
    {
      route: 'ColdRules',
      label: t('today.coldRules'),
      icon: 'snow',
      group: 'management',
      minimumRole: 'manager',
    },
    {
      route: 'Categories',
      label: t('library.categories.title'),
      icon: 'pricetags',
      group: 'management',
      minimumRole: 'manager',
    },
    {
      route: 'AppVersion',
      label: t('appVersion.title'),
      icon: 'phone-portrait',
      group: 'management',
      minimumRole: 'admin',
    },
    { route: 'ProfileEdit', label: t('account.editProfile'), icon: 'person', group: 'account' },
    {
      route: 'NotificationSettings',
      label: t('notices.settings'),
      icon: 'notifications',
      group: 'account',
    },
    { route: 'ChangePassword', label: t('account.changePassword'), icon: 'key', group: 'account' },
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
