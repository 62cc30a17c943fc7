import type { Template, TemplateFields } from '@sampan/domain/templates/schema';

import { buildTemplate } from './recordBuilders';

const TEMPLATE_FIELDS: TemplateFields[] = [
  {
    locale: 'en',
    title: 'Thank you for your enquiry',
    body: 'Dear {customer},\nThank you for getting in touch. When would be a good time for a short call?\n{sender}',
  },
  {
    locale: 'en',
    title: 'Our proposal',
    body: 'Dear {customer},\nHave you had a chance to read our proposal? I am happy to go through it with you.\n{sender}',
  },
  {
    locale: 'zh-Hant',
    title: '多謝查詢',
    body: '{customer}你好，\n多謝你的查詢。請問甚麼時候方便通電話？\n{sender}',
  },
  {
    locale: 'zh-Hant',
    title: '周年申報提示',
    body: '{customer}你好，\n貴公司的周年申報即將到期。如董事或股東資料有變，請通知我們。\n{sender}',
  },
];

export function buildSampleTemplates(): Template[] {
  return TEMPLATE_FIELDS.map((fields, index) =>
    buildTemplate({ id: `template${index + 1}`, ...fields }),
  );
}
