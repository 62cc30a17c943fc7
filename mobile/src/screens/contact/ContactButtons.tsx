import {
  CONTACT_CHANNELS,
  getContactAddress,
  type ContactChannel,
} from '@sampan/domain/contact/contactLinks';
import type { Customer } from '@sampan/domain/customers/schema';
import { useTranslation } from 'react-i18next';

import { IconButton, StackedButton, type ButtonVariant } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { useContactCustomer } from './useContactCustomer';

export const CHANNEL_BUTTONS: Record<ContactChannel, { icon: IconName; variant: ButtonVariant }> = {
  call: { icon: 'call', variant: 'success' },
  whatsapp: { icon: 'logo-whatsapp', variant: 'success' },
  email: { icon: 'mail', variant: 'info' },
  wechat: { icon: 'logo-wechat', variant: 'info' },
};

function useContactButtons(customer: Customer, channels: readonly ContactChannel[]) {
  const { t } = useTranslation();
  const contactCustomer = useContactCustomer();
  return channels
    .filter((channel) => getContactAddress(customer, channel) !== null)
    .map((channel) => {
      const label = t(`customers.channels.${channel}`);
      return {
        ...CHANNEL_BUTTONS[channel],
        label,
        accessibleName: `${label} ${customer.name}`,
        onPress: () => void contactCustomer(customer, channel),
      };
    });
}

interface RowContactButtonsProps {
  customer: Customer;
  channels?: readonly ContactChannel[];
}

export function RowContactButtons({
  customer,
  channels = ['whatsapp', 'call'],
}: RowContactButtonsProps) {
  return useContactButtons(customer, channels).map((button) => (
    <IconButton
      key={button.icon}
      icon={button.icon}
      variant={button.icon === 'call' ? 'success' : 'successTint'}
      label={button.accessibleName}
      onPress={button.onPress}
    />
  ));
}

export function DetailContactButtons({ customer }: { customer: Customer }) {
  const buttons = useContactButtons(customer, CONTACT_CHANNELS);
  if (buttons.length === 0) return null;
  return (
    <Row>
      {buttons.map((button) => (
        <StackedButton key={button.icon} {...button} />
      ))}
    </Row>
  );
}
