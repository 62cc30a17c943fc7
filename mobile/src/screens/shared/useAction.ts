import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import { reportError } from '../../services/reportError';
import { describeError, type ReasonMessages } from './describeError';

interface ActionOptions {
  reasonMessages?: ReasonMessages;
  /** Leaves showing `errorMessage` to the caller. A toast would be hidden behind a sheet. */
  showsErrorInline?: boolean;
}

/** Runs `action` at most once at a time, and turns its failure into a translated message. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  { reasonMessages, showsErrorInline }: ActionOptions = {},
) {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State alone would let a double tap through, since it changes only on the next render.
  const isRunningRef = useRef(false);

  const runAction = async (...args: Arguments) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
    } catch (error) {
      const expectedMessage = describeError(t, error, reasonMessages);
      if (!expectedMessage) reportError('run a screen action', error);
      const message = expectedMessage ?? t('errors.unexpected');
      setErrorMessage(message);
      if (!showsErrorInline) showToast(message, { tone: 'danger' });
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  };

  return { run: (...args: Arguments) => void runAction(...args), isBusy, errorMessage };
}
