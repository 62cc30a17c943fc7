import { RequestRejectedError } from '@sampan/domain/api/callable';
import { useTranslation } from 'react-i18next';

import { RemoteUnavailableError } from '../../services/sync/errors';
import type { ReasonMessages } from '../shared/describeError';
import { useAction } from '../shared/useAction';

/** Before sign-in there is no Offline banner, so an unreachable service gets its own message. */
function rethrowWithReason(error: unknown): never {
  throw error instanceof RemoteUnavailableError ? new RequestRejectedError('unavailable') : error;
}

/** `useAction` for a request to Firebase Auth. The caller shows `errorMessage`. */
export function useAuthAction(action: () => Promise<unknown>, overrides: ReasonMessages = {}) {
  const { t } = useTranslation();
  return useAction(() => action().catch(rethrowWithReason), {
    reasonMessages: { ...t('account.failures', { returnObjects: true }), ...overrides },
    showsErrorInline: true,
  });
}
