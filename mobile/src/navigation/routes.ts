import type { IconName } from '../components/Icon';
import type { Tone } from '../config/theme';
import { MeScreen } from '../screens/account/MeScreen';
import { ProfileEditScreen } from '../screens/account/ProfileEditScreen';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { CustomerCreateScreen, CustomerEditScreen } from '../screens/customers/CustomerFormScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { FollowUpCreateScreen } from '../screens/follow-ups/FollowUpCreateScreen';
import { FollowUpDetailScreen } from '../screens/follow-ups/FollowUpDetailScreen';
import { FollowUpEditScreen } from '../screens/follow-ups/FollowUpEditScreen';
import { FollowUpsScreen } from '../screens/follow-ups/FollowUpsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import type { RouteDefinition, ScreenParams, TabParams } from './routeTypes';

export const TAB_ROUTES: Record<keyof TabParams, RouteDefinition & { icon: IconName; tone: Tone }> =
  {
    Customers: {
      component: CustomersScreen,
      path: 'customers',
      getTitle: (t) => t('customers.tab'),
      icon: 'people',
      tone: 'accentOnTint',
    },
    FollowUps: {
      component: FollowUpsScreen,
      path: 'follow-ups',
      getTitle: (t) => t('followUps.tab'),
      icon: 'chatbubbles',
      tone: 'info',
    },
    Me: {
      component: MeScreen,
      path: 'me',
      getTitle: (t) => t('account.tab'),
      icon: 'person-circle',
      tone: 'danger',
    },
  };

export const SCREEN_ROUTES: Record<keyof ScreenParams, RouteDefinition> = {
  CustomerDetail: {
    component: CustomerDetailScreen,
    path: 'customers/:customerId',
    getTitle: (t) => t('customers.customer'),
  },
  CustomerCreate: {
    component: CustomerCreateScreen,
    path: 'customers/new',
    getTitle: (t) => t('customers.add'),
  },
  CustomerEdit: {
    component: CustomerEditScreen,
    path: 'customers/:customerId/edit',
    getTitle: (t) => t('customers.edit'),
  },
  FollowUpDetail: {
    component: FollowUpDetailScreen,
    path: 'follow-ups/:followUpId',
    getTitle: (t) => t('followUps.followUp'),
  },
  FollowUpCreate: {
    component: FollowUpCreateScreen,
    path: 'follow-ups/new',
    getTitle: (t) => t('followUps.add'),
  },
  FollowUpEdit: {
    component: FollowUpEditScreen,
    path: 'follow-ups/:followUpId/edit',
    getTitle: (t) => t('followUps.edit'),
  },
  ProfileEdit: {
    component: ProfileEditScreen,
    path: 'me/profile',
    getTitle: (t) => t('account.editProfile'),
  },
  Sync: { component: SyncScreen, path: 'sync', getTitle: (t) => t('sync.title') },
};

/** `Object.entries` with the route names kept in the type. */
export function listRoutes<Name extends string, Definition>(routes: Record<Name, Definition>) {
  return Object.entries(routes) as [Name, Definition][];
}
