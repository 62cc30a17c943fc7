import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { CategoryKind } from '@sampan/domain/library/schema';
import type { Role } from '@sampan/domain/staff/schema';
import type { CallReason } from '@sampan/domain/today/callReason';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';

export type TabParams = {
  Customers: undefined;
  FollowUps: undefined;
  Schedule: undefined;
  Services: undefined;
  Library: undefined;
  Me: undefined;
};

export type ScreenParams = {
  CustomerDetail: { customerId: string };
  CustomerCreate: { source: 'picker' } | undefined;
  CustomerEdit: { customerId: string };
  FollowUpDetail: { followUpId: string };
  FollowUpCreate: { customerId?: string } | undefined;
  FollowUpEdit: { followUpId: string };
  VideoDetail: { videoId: string };
  VideoCreate: { categoryId?: string } | undefined;
  VideoEdit: { videoId: string };
  DocumentDetail: { documentId: string };
  DocumentCreate: { categoryId?: string } | undefined;
  DocumentEdit: { documentId: string };
  SendDocument: { customerId: string };
  Categories: { kind?: CategoryKind } | undefined;
  ProfileEdit: undefined;
  ChangePassword: undefined;
  Staff: undefined;
  StaffDetail: { staffId: string };
  StaffInvite: undefined;
  AppVersion: undefined;
  UseTemplate: { customerId: string };
  Today: { reason?: CallReason } | undefined;
  ScheduleCreate: { customerId?: string; date?: string; purpose?: 'nextAction' } | undefined;
  ScheduleEntry: { entryId: string };
  ServiceDetail: { serviceId: string };
  ServiceCreate: { customerId?: string } | undefined;
  ServiceEdit: { serviceId: string };
  Notices: undefined;
  NotificationSettings: undefined;
  Insights: undefined;
  InsightRecords: undefined;
  Trash: undefined;
  HandOver: { fromStaffId?: string; source?: 'selection' } | undefined;
  Duplicates: undefined;
  Merge: { survivorId: string; duplicateId: string };
  Templates: undefined;
  TemplateForm: { templateId?: string; locale?: string } | undefined;
  ColdRules: undefined;
  Import: undefined;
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
