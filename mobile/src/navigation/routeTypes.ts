import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { Role } from '@sampan/domain/staff/schema';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';

export type TabParams = {
  Customers: undefined;
  FollowUps: undefined;
  Me: undefined;
};

export type ScreenParams = {
  CustomerDetail: { customerId: string };
  CustomerCreate: undefined;
  CustomerEdit: { customerId: string };
  FollowUpDetail: { followUpId: string };
  FollowUpCreate: { customerId?: string } | undefined;
  FollowUpEdit: { followUpId: string };
  ProfileEdit: undefined;
  Sync: undefined;
};

export type RootStackParams = ScreenParams & { Home: NavigatorScreenParams<TabParams> | undefined };

export interface RouteDefinition {
  component: ComponentType;
  /** The web address and deep link. */
  path: string;
  getTitle: (t: TFunction) => string;
  minimumRole?: Role;
}

export type AppNavigation = StackNavigationProp<RootStackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends keyof ScreenParams>(): ScreenParams[Name] {
  return useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];
}
