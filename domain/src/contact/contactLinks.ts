import type { Customer } from '../customers/schema';

export const CONTACT_CHANNELS = ['call', 'whatsapp', 'email', 'wechat'] as const;
export type ContactChannel = (typeof CONTACT_CHANNELS)[number];

export interface ContactMessage {
  subject: string;
  body: string;
}

type ContactDetails = Pick<Customer, 'phone' | 'otherPhone' | 'email' | 'wechatId'>;

/** Hong Kong and Macao fixed lines, which have no WhatsApp account. */
const FIXED_LINE = /^\+(852[23]|8532)/;
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/gu;

// encodeURIComponent throws on an unpaired surrogate.
const encodeText = (text: string) => encodeURIComponent(text.replace(UNPAIRED_SURROGATE, '\ufffd'));

/** The address that `channel` needs, or null when the channel cannot reach the customer. */
export function getContactAddress(
  customer: ContactDetails,
  channel: ContactChannel,
): string | null {
  switch (channel) {
    case 'call':
      return customer.phone ?? customer.otherPhone;
    case 'whatsapp':
      // WhatsApp needs a country code, and none is ever guessed.
      return (
        [customer.phone, customer.otherPhone].find(
          (phone) => phone?.startsWith('+') && !FIXED_LINE.test(phone),
        ) ?? null
      );
    case 'email':
      return customer.email;
    case 'wechat':
      return customer.wechatId;
  }
}

export function buildContactUrl(
  channel: ContactChannel,
  address: string,
  message?: ContactMessage,
): string {
  switch (channel) {
    case 'call':
      return `tel:${address}`;
    case 'whatsapp':
      return `https://wa.me/${address.slice(1)}${message ? `?text=${encodeText(message.body)}` : ''}`;
    case 'email': {
      const recipient = encodeText(address).replace('%40', '@');
      if (!message) return `mailto:${recipient}`;
      const subject = encodeText(message.subject.replace(/\s+/g, ' '));
      // RFC 6068 requires CRLF line breaks.
      const body = encodeText(message.body.replace(/\r?\n/g, '\r\n'));
      return `mailto:${recipient}?subject=${subject}&body=${body}`;
    }
    case 'wechat':
      // WeChat has no link to a contact, so the caller copies the ID instead.
      return 'weixin://';
  }
}

/** The channels that can carry a template. None for a customer who has opted out of marketing. */
export function listTemplateChannels(customer: Customer): ContactChannel[] {
  const channels: ContactChannel[] = customer.noMarketingAt === null ? ['whatsapp', 'email'] : [];
  return channels.filter((channel) => getContactAddress(customer, channel) !== null);
}
