import { expect, test } from 'vitest';

import { fillTemplate } from '../templates/fillTemplate';
import { buildContactUrl, getContactAddress, listTemplateChannels } from './contactLinks';

const NAME = 'A&B #1\n?bcc=x 😀 $& {sender}';
const body = fillTemplate('Dear {customer}, from ｛sender｝', { customer: NAME, sender: 'Amy' });

test('a name reaches a WhatsApp link as text', () => {
  const url = new URL(buildContactUrl('whatsapp', '+85291234567', { subject: '', body }));

  expect([url.pathname, url.hash, [...url.searchParams]]).toEqual([
    '/85291234567',
    '',
    [['text', `Dear ${NAME}, from Amy`]],
  ]);
});

test('a name adds no header to a mail link', () => {
  const url = new URL(buildContactUrl('email', 'chan@acme.example', { subject: NAME, body }));

  expect(Object.fromEntries(url.searchParams)).toEqual({
    subject: NAME.replace('\n', ' '),
    body: body.replace('\n', '\r\n'),
  });
});

test.each([
  [{ phone: '+85221234567', otherPhone: '+85291234567' }, '+85291234567'],
  [{ phone: '+85221234567', otherPhone: null }, null],
  [{ phone: '6045550199', otherPhone: null }, null],
])('the WhatsApp number of %j is %s', (customer, expected) => {
  expect(getContactAddress(customer, 'whatsapp')).toBe(expected);
});

test('a customer who opted out is offered no templates', () => {
  expect(
    listTemplateChannels({ phone: '+85291234567', email: 'chan@acme.example', noMarketingAt: 1 }),
  ).toEqual([]);
});
