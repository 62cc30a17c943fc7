import type { IconName } from '../components/Icon';
import type { Tone } from '../config/theme';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { MeScreen } from '../screens/account/MeScreen';
import { ProfileEditScreen } from '../screens/account/ProfileEditScreen';
import { AppVersionScreen } from '../screens/app-version/AppVersionScreen';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { CustomerCreateScreen, CustomerEditScreen } from '../screens/customers/CustomerFormScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { FollowUpCreateScreen } from '../screens/follow-ups/FollowUpCreateScreen';
import { FollowUpDetailScreen } from '../screens/follow-ups/FollowUpDetailScreen';
import { FollowUpEditScreen } from '../screens/follow-ups/FollowUpEditScreen';
import { FollowUpsScreen } from '../screens/follow-ups/FollowUpsScreen';
import { CategoriesScreen } from '../screens/library/CategoriesScreen';
import { DocumentDetailScreen } from '../screens/library/DocumentDetailScreen';
import { DocumentCreateScreen, DocumentEditScreen } from '../screens/library/DocumentFormScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { SendDocumentScreen } from '../screens/library/SendDocumentScreen';
import { VideoDetailScreen } from '../screens/library/VideoDetailScreen';
import { VideoCreateScreen, VideoEditScreen } from '../screens/library/VideoFormScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { StaffDetailScreen } from '../screens/staff/StaffDetailScreen';
import { StaffInviteScreen } from '../screens/staff/StaffInviteScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { UseTemplateScreen } from '../screens/contact/UseTemplateScreen';
import { HandOverScreen } from '../screens/hand-over/HandOverScreen';
import { InsightRecordsScreen } from '../screens/insights/InsightRecordsScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { DuplicatesScreen } from '../screens/merge/DuplicatesScreen';
import { MergeScreen } from '../screens/merge/MergeScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { NotificationSettingsScreen } from '../screens/notices/NotificationSettingsScreen';
import { ScheduleCreateScreen } from '../screens/schedule/ScheduleCreateScreen';
import { ScheduleEntryScreen } from '../screens/schedule/ScheduleEntryScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { ServiceDetailScreen } from '../screens/services/ServiceDetailScreen';
import { ServiceCreateScreen, ServiceEditScreen } from '../screens/services/ServiceFormScreen';
import { ServicesScreen } from '../screens/services/ServicesScreen';
import { TemplateFormScreen } from '../screens/templates/TemplateFormScreen';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { ColdRulesScreen } from '../screens/today/ColdRulesScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrashScreen } from '../screens/trash/TrashScreen';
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
    Schedule: {
      component: ScheduleScreen,
      path: 'schedule',
      getTitle: (t) => t('schedule.tab'),
      icon: 'calendar',
      tone: 'warning',
    },
    Services: {
      component: ServicesScreen,
      path: 'services',
      getTitle: (t) => t('services.tab'),
      icon: 'briefcase',
      tone: 'success',
    },
    Library: {
      component: LibraryScreen,
      path: 'library',
      getTitle: (t) => t('library.tab'),
      icon: 'library',
      tone: 'violet',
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
  VideoDetail: {
    component: VideoDetailScreen,
    path: 'library/videos/:videoId',
    getTitle: (t) => t('library.video.title'),
  },
  VideoCreate: {
    component: VideoCreateScreen,
    path: 'library/videos/new',
    getTitle: (t) => t('library.video.add'),
    minimumRole: 'manager',
  },
  VideoEdit: {
    component: VideoEditScreen,
    path: 'library/videos/:videoId/edit',
    getTitle: (t) => t('library.video.edit'),
    minimumRole: 'manager',
  },
  DocumentDetail: {
    component: DocumentDetailScreen,
    path: 'library/documents/:documentId',
    getTitle: (t) => t('library.document.title'),
  },
  DocumentCreate: {
    component: DocumentCreateScreen,
    path: 'library/documents/new',
    getTitle: (t) => t('library.document.add'),
    minimumRole: 'manager',
  },
  DocumentEdit: {
    component: DocumentEditScreen,
    path: 'library/documents/:documentId/edit',
    getTitle: (t) => t('library.document.edit'),
    minimumRole: 'manager',
  },
  SendDocument: {
    component: SendDocumentScreen,
    path: 'customers/:customerId/send-document',
    getTitle: (t) => t('templates.sendDocument'),
  },
  Categories: {
    component: CategoriesScreen,
    path: 'library/categories',
    getTitle: (t) => t('library.categories.title'),
    minimumRole: 'manager',
  },
  ProfileEdit: {
    component: ProfileEditScreen,
    path: 'me/profile',
    getTitle: (t) => t('account.editProfile'),
  },
  ChangePassword: {
    component: ChangePasswordScreen,
    path: 'me/password',
    getTitle: (t) => t('account.changePassword'),
  },
  Staff: {
    component: StaffScreen,
    path: 'staff',
    getTitle: (t) => t('staff.title'),
    minimumRole: 'manager',
  },
  StaffDetail: {
    component: StaffDetailScreen,
    path: 'staff/:staffId',
    getTitle: (t) => t('staff.member'),
    minimumRole: 'manager',
  },
  StaffInvite: {
    component: StaffInviteScreen,
    path: 'staff/new',
    getTitle: (t) => t('staff.invite'),
    minimumRole: 'manager',
  },
  AppVersion: {
    component: AppVersionScreen,
    path: 'app-version',
    getTitle: (t) => t('appVersion.title'),
    minimumRole: 'admin',
  },
  UseTemplate: {
    component: UseTemplateScreen,
    path: 'customers/:customerId/template',
    getTitle: (t) => t('templates.use'),
  },
  Today: { component: TodayScreen, path: 'today', getTitle: (t) => t('today.title') },
  ScheduleCreate: {
    component: ScheduleCreateScreen,
    path: 'schedule/new',
    getTitle: (t) => t('schedule.add'),
  },
  ScheduleEntry: {
    component: ScheduleEntryScreen,
    path: 'schedule/:entryId',
    getTitle: (t) => t('schedule.entry'),
  },
  ServiceDetail: {
    component: ServiceDetailScreen,
    path: 'services/:serviceId',
    getTitle: (t) => t('services.service'),
  },
  ServiceCreate: {
    component: ServiceCreateScreen,
    path: 'services/new',
    getTitle: (t) => t('services.add'),
  },
  ServiceEdit: {
    component: ServiceEditScreen,
    path: 'services/:serviceId/edit',
    getTitle: (t) => t('services.edit'),
  },
  Notices: { component: NoticesScreen, path: 'notifications', getTitle: (t) => t('notices.title') },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    path: 'me/notifications',
    getTitle: (t) => t('notices.settings'),
  },
  Insights: { component: InsightsScreen, path: 'insights', getTitle: (t) => t('insights.title') },
  InsightRecords: {
    component: InsightRecordsScreen,
    path: 'insights/records',
    getTitle: (t) => t('insights.title'),
  },
  Trash: { component: TrashScreen, path: 'recently-deleted', getTitle: (t) => t('trash.title') },
  HandOver: {
    component: HandOverScreen,
    path: 'hand-over',
    getTitle: (t) => t('handOver.title'),
    minimumRole: 'manager',
  },
  Duplicates: {
    component: DuplicatesScreen,
    path: 'duplicates',
    getTitle: (t) => t('merge.duplicates'),
    minimumRole: 'manager',
  },
  Merge: {
    component: MergeScreen,
    path: 'duplicates/:survivorId/:duplicateId',
    getTitle: (t) => t('merge.title'),
    minimumRole: 'manager',
  },
  Templates: {
    component: TemplatesScreen,
    path: 'templates',
    getTitle: (t) => t('templates.title'),
    minimumRole: 'manager',
  },
  TemplateForm: {
    component: TemplateFormScreen,
    path: 'templates/edit',
    getTitle: (t) => t('templates.template'),
    minimumRole: 'manager',
  },
  ColdRules: {
    component: ColdRulesScreen,
    path: 'going-cold',
    getTitle: (t) => t('today.coldRules'),
    minimumRole: 'manager',
  },
  Import: { component: ImportScreen, path: 'import', getTitle: (t) => t('import.title') },
  Sync: { component: SyncScreen, path: 'sync', getTitle: (t) => t('sync.title') },
};

/** `Object.entries` with the route names kept in the type. */
export function listRoutes<Name extends string, Definition>(routes: Record<Name, Definition>) {
  return Object.entries(routes) as [Name, Definition][];
}
