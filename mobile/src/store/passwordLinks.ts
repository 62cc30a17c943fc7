import type { Locale } from '@sampan/domain/staff/schema';
import { useMemo } from 'react';

import {
  sendPasswordLink,
  setPasswordFromLink,
  verifyPasswordLink,
} from '../services/firebase/authentication';
import { useServices } from './appServices';

/** The mailed, single-use links of invitations and forgotten passwords. They need no sign-in. */
export function usePasswordLinks() {
  const { firebase } = useServices();
  return useMemo(
    () => ({
      sendLink: (recipient: { email: string; locale: Locale }) =>
        sendPasswordLink(firebase, recipient),
      verifyLink: (code: string) => verifyPasswordLink(firebase, code),
      setPassword: (code: string, password: string) =>
        setPasswordFromLink(firebase, code, password),
    }),
    [firebase],
  );
}
