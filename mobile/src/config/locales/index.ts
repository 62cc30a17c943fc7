import type { Locale } from '@sampan/domain/staff/schema';

import { accountMessages } from './account';
import { appVersionMessages } from './appVersion';
import { commonMessages } from './common';
import { customerMessages } from './customers';
import { duplicateMessages } from './duplicates';
import { errorMessages } from './errors';
import { exportMessages } from './export';
import { followUpMessages } from './followUps';
import { importMessages } from './import';
import { staffMessages } from './staff';
import { libraryMessages } from './library';
import { insightMessages } from './insights';
import { handOverMessages, mergeMessages, ownershipMessages, trashMessages } from './management';
import { noticeMessages } from './notices';
import { scheduleMessages } from './schedule';
import { serviceMessages } from './services';
import { templateMessages } from './templates';
import { todayMessages } from './today';
import { syncMessages } from './sync';

const MESSAGES_BY_SUBJECT = {
  account: accountMessages,
  appVersion: appVersionMessages,
  common: commonMessages,
  customers: customerMessages,
  duplicates: duplicateMessages,
  errors: errorMessages,
  export: exportMessages,
  followUps: followUpMessages,
  import: importMessages,
  staff: staffMessages,
  library: libraryMessages,
  sync: syncMessages,
  insights: insightMessages,
  handOver: handOverMessages,
  merge: mergeMessages,
  ownership: ownershipMessages,
  trash: trashMessages,
  notices: noticeMessages,
  schedule: scheduleMessages,
  services: serviceMessages,
  templates: templateMessages,
  today: todayMessages,
};

type Subjects = typeof MESSAGES_BY_SUBJECT;
export type Messages = { [Subject in keyof Subjects]: Subjects[Subject]['en'] };

export function getMessages(locale: Locale): object {
  return Object.fromEntries(
    Object.entries(MESSAGES_BY_SUBJECT).map(([subject, messages]) => [subject, messages[locale]]),
  );
}
