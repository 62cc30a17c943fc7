import type { ColumnMapping, ImportField } from '@sampan/domain/import/schema';
import { foldText } from '@sampan/domain/search/foldText';

/** How many non-empty rows from the top can hold the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 80;

/** The field of a `customer` or `localizedName` column depends on the other columns. */
type HeaderKind = ImportField | 'customer' | 'localizedName' | 'fax';
export type PhoneKind = 'mobile' | 'phone' | 'fax';

const PHONE = '(tel|telephone|phone)s?';
const NUMBER = '(no|num|numbers?)?';
const LOCATION =
  '(work|business|office|company|companymain|home|main|primary|direct|contact|customer|client|personal)';
const SECONDARY = '(other|alt|alternate|alternative|second|secondary)';

/** Each pattern must match a whole key from `toHeaderKey`: lower case, Simplified, letters only. */
const HEADER_PATTERNS: Record<HeaderKind, string[]> = {
  fax: ['.*(fax|传真).*'],
  name: [
    '(full|display|contact|contactfull|person|lead)?name|contact(person)?(name)?',
    '(客户|顾客)?姓名|全名|名称|(联络|联系)人(姓名|名称)?',
  ],
  customer: ['(customer|client)(name)?|nameof(customer|client)', '(客户|顾客)(名称?)?'],
  localizedName: [
    '(chinese|english|chi|eng)name|name(in)?(chinese|english|chi|eng)',
    '[中英]文(姓名|名字?|名称|全名)|姓名[中英]文?',
  ],
  familyName: ['(last|family)name|surname', '姓氏?'],
  givenName: ['(first|given|fore)names?', '名字?'],
  middleName: ['(middle|additional)name', '中间名'],
  otherName: [`${SECONDARY}name|nickname|alias`, '其[他它](名字|姓名|名称)|别名|[昵暱]称'],
  company: [
    '(associated)?company(name)?|nameofcompany|organi[sz]ation(name)?|(account|business|firm|org)name|firm|employer',
    '(公司|企业|机构|单位|组织)([中英]文)?(名称?)?',
  ],
  mobile: [
    `${LOCATION}?(mobile|mob|cell|cellular|whatsapp)(${PHONE})?${NUMBER}|${PHONE}(mobile|cell)`,
    '(手机|手提)(电话)?(号码?)?|(流动|移动|行动)电话(号码)?',
  ],
  otherPhone: [`${SECONDARY}${PHONE}${NUMBER}|${PHONE}other`, '(其[他它]|备用|后备)电话(号码)?'],
  phone: [
    `${LOCATION}?${PHONE}(${NUMBER}|value|${LOCATION})|contact(no|numbers?)|landline|directline`,
    '(联络|联系|联络人|联系人|客户|公司|办公室?|商务|工作|住宅|住家|家庭|固定|主要)?电话(号码)?|座机|(联络|联系)号码',
  ],
  email: [
    `(${LOCATION}|${SECONDARY})?e?mails?(address|value|other|${LOCATION})?`,
    '(联络|联系|公司|工作)?(电邮|(电子)?(邮件|邮箱|信箱))(地址)?',
  ],
  wechatId: ['(wechat|weixin)(id)?', '微信(号码?|[帐账]号|id)?'],
  source: ['(lead|customer|client|original|originaltraffic)?source', '(客户|线索)?来源'],
  level: ['(customer|client)?(level|grade|tier|rating)', '(客户)?(级别|等级|评级|分级)'],
  owner: [
    '(contact|lead|account|customer|record)?owner(name|email)?|assignedto|assignee|responsible|accountmanager|consultant|sales(person|rep)',
    '负责(人|同事|员工|顾问)(电邮|邮箱)?|跟进人|客户经理|销售(员|人员)|业务员|所有者|拥有[人者]',
  ],
  collaborators: ['collaborators?', '协作[人者]'],
  noMarketing: [
    'no(direct)?marketing|(email|marketing)?opt(ed)?out(ofemail)?|unsubscribed?(fromallemail)?|donot(contact|call|email|market)',
    '(拒收|拒绝|不接收|不接受)(推广|直销|直接促销|促销|营销)(讯息|信息)?|退订',
  ],
  lastContact: [
    '(dateof)?last(contact(ed)?|followup|activity|seen)(date|time|at|on)?',
    '(最后|最近|上次)(联络|联系|跟进|接触)(日期?|时间)?',
  ],
  notes: ['notes?|remarks?|comments?|description|background|memo', '[备附][注註]|笔记|说明|描述'],
};

const HEADER_MATCHERS = Object.entries(HEADER_PATTERNS).map(([kind, patterns]) => ({
  kind: kind as HeaderKind,
  pattern: new RegExp(`^(${patterns.join('|')})$`),
}));

function toHeaderKey(text: string): string {
  return text.replace(/\P{L}/gu, '');
}

function classifyHeader(header: string): HeaderKind | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  // Pipedrive prefixes each header with its record type.
  const text = foldText(header).replace(/^person - /, '');
  const keyWithoutRemark = toHeaderKey(text.replace(/\(.*\)/, ''));
  const keys = [
    toHeaderKey(text),
    keyWithoutRemark,
    // The two halves of a bilingual header, such as "姓名 Name".
    keyWithoutRemark.replace(/[a-z]/g, ''),
    keyWithoutRemark.replace(/[^a-z]/g, ''),
  ];
  return keys
    .map((key) => HEADER_MATCHERS.find(({ pattern }) => pattern.test(key))?.kind)
    .find(Boolean);
}

/** Counts each kind once, so that a row of repeated group titles does not outscore the header. */
export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.filter(Boolean).map(classifyHeader).filter(Boolean)).size;
}

export function proposeMapping(headers: readonly string[]): ColumnMapping {
  const kinds = headers.map(classifyHeader);
  const hasContactName = kinds.includes('name') || kinds.includes('givenName');

  return kinds.map((kind, index) => {
    if (kind === 'customer') {
      // Beside a contact person, the "customer" is the company.
      if (hasContactName && !kinds.includes('company')) return 'company';
      return kinds.includes('name') ? 'otherName' : 'name';
    }
    if (kind === 'localizedName') {
      const isMainName =
        !hasContactName && !kinds.includes('customer') && kinds.indexOf(kind) === index;
      return isMainName ? 'name' : 'otherName';
    }
    return kind === undefined || kind === 'fax' ? null : kind;
  });
}

/** Classifies the type that a vCard or a Google export gives to one number, such as "Work Fax". */
export function classifyPhoneLabel(label: string): PhoneKind {
  const text = foldText(label);
  if (/fax|传真/.test(text)) return 'fax';
  return /mobile|cell|iphone|手机|手提|[流移行]动/.test(text) ? 'mobile' : 'phone';
}

/** For Google's "Phone 1 - Value", the index of "Phone 1 - Label" or "Phone 1 - Type"; else -1. */
export function findLabelColumn(headers: readonly string[], valueHeader: string): number {
  const prefix = /^(.+)value$/.exec(valueHeader.toLowerCase())?.[1];
  if (prefix === undefined) return -1;
  const labelHeaders = [`${prefix}label`, `${prefix}type`];
  return headers.findIndex((header) => labelHeaders.includes(header.toLowerCase()));
}
