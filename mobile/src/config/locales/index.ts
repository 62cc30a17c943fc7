import type { Locale } from '@sampan/domain/staff/schema';

import { accountMessages } from './account';
import { commonMessages } from './common';
import { customerMessages } from './customers';
import { errorMessages } from './errors';
import { followUpMessages } from './followUps';
import { syncMessages } from './sync';

const MESSAGES_BY_SUBJECT = {
  account: accountMessages,
  common: commonMessages,
  customers: customerMessages,
  errors: errorMessages,
  followUps: followUpMessages,
  sync: syncMessages,
};

type Subjects = typeof MESSAGES_BY_SUBJECT;
export type Messages = { [Subject in keyof Subjects]: Subjects[Subject]['en'] };

export function getMessages(locale: Locale): object {
  return Object.fromEntries(
    Object.entries(MESSAGES_BY_SUBJECT).map(([subject, messages]) => [subject, messages[locale]]),
  );
}
