import {
  buildContactUrl,
  getContactAddress,
  type ContactChannel,
  type ContactMessage,
} from '@sampan/domain/contact/contactLinks';
import type { Customer } from '@sampan/domain/customers/schema';
import type { Method } from '@sampan/domain/follow-ups/schema';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import { openUrl } from '../../services/device/openUrl';
import { reportError } from '../../services/reportError';
import { useQuickLogActions } from '../../store/quickLog';

const METHODS_BY_CHANNEL: Record<ContactChannel, Method> = {
  call: 'call',
  whatsapp: 'message',
  email: 'email',
  wechat: 'message',
};

/** Returns a function that opens the channel's app, and leaves the quick log waiting. */
export function useContactCustomer() {
  const { t } = useTranslation();
  const { openQuickLog, setQuickLog } = useQuickLogActions();

  return async (
    customer: Customer,
    channel: ContactChannel,
    message?: ContactMessage,
  ): Promise<void> => {
    const address = getContactAddress(customer, channel);
    if (address === null) return;
    try {
      if (channel === 'wechat') await setStringAsync(address);
      // Stored first, because the system may kill this app while the other one is open.
      await openQuickLog(customer, METHODS_BY_CHANNEL[channel]);
      await openUrl(buildContactUrl(channel, address, message));
    } catch (error) {
      reportError(`open the ${channel} app`, error);
      setQuickLog(undefined);
      showToast(t('customers.contactFailed'), { tone: 'danger' });
    }
  };
}
