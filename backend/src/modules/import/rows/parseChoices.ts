import { LEVELS, SOURCES, type Level, type Source } from '@sampan/domain/customers/schema';
import { foldText } from '@sampan/domain/search/foldText';

// The patterns match keys from `toChoiceKey`.
const SOURCE_PATTERNS: Record<Source, RegExp> = {
  referral:
    /^((customer|client|employee|external)?referrals?|referred|wordofmouth|(朋友|客户)?(转介绍?|介绍|推荐))$/,
  website: /^(web(site|form)?|online|organicsearch|(公司|官方)?网[站页上]|官网)$/,
  event:
    /^(events?|seminar|webinar|exhibition|expo|conference|trade(show|fair)|活动|讲座|展览会?|展会|研讨会)$/,
  social:
    /^((organic|paid)?social(media)?|facebook|instagram|linkedin|wechat|社交(媒体|平台|网络)?|微信|小红书)$/,
  'walk-in': /^(walkin|(亲临|上门)(查询|咨询)?|到店|到访|门市)$/,
  other: /^(others?|其[他它])$/,
};
const LEVEL = /^(?:level|grade|tier|class)?([a-d])(?:[级类](?:客户)?)?$/;
const OPTED_OUT =
  /^(y|yes|t|true|1|x|[✓✔√☑✅]|opt(ed)?out|unsubscribed|nomarketing|是|有|拒收(推广)?|拒绝|退订)$/;
const NOT_OPTED_OUT = /^(n|no|f|false|0|n\/?a|nil|none|opt(ed)?in|subscribed|否|不是|无|没有)$/;

function toChoiceKey(text: string): string {
  return foldText(text).replace(/[\s._-]|\ufe0f/g, '');
}

export function parseSource(text: string): Source | undefined {
  const key = toChoiceKey(text);
  return SOURCES.find((source) => SOURCE_PATTERNS[source].test(key));
}

export function parseLevel(text: string): Level | undefined {
  const letter = LEVEL.exec(toChoiceKey(text))?.[1]?.toUpperCase();
  return LEVELS.find((level) => level === letter);
}

export function parseOptOut(text: string): boolean | undefined {
  const key = toChoiceKey(text);
  if (OPTED_OUT.test(key)) return true;
  return NOT_OPTED_OUT.test(key) ? false : undefined;
}
