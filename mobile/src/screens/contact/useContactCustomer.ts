import {
  buildContactUrl,
  getContactAddress,
  type ContactChannel,
} from '@sampan/domain/contact/contactLinks';
import type { Customer } from '@sampan/domain/customers/schema';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import { openUrl } from '../../services/device/openUrl';
import { reportError } from '../../services/reportError';

export function useContactCustomer() {
  const { t } = useTranslation();

  return async (customer: Customer, channel: ContactChannel): Promise<void> => {
    const address = getContactAddress(customer, channel);
    if (address === null) return;
    try {
      if (channel === 'wechat' && (await setStringAsync(address))) {
        showToast(t('customers.wechatIdCopied'));
      }
      await openUrl(buildContactUrl(channel, address));
    } catch (error) {
      reportError(`open the ${channel} app`, error);
      showToast(t('customers.contactFailed'), { tone: 'danger' });
    }
  };
}
