import { SOURCES, type Customer } from '@sampan/domain/customers/schema';
import { METHODS, toNextActionInstant, type FollowUp } from '@sampan/domain/follow-ups/schema';
import { isFinalStage, type Stage } from '@sampan/domain/follow-ups/stages';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sampan/domain/time/durations';
import { getStartOfDay, toCalendarDate } from '@sampan/domain/time/hongKongTime';

import type { Random } from './random';
import { buildCustomer, buildFollowUp } from './recordBuilders';
import * as words from './vocabulary';

const NEXT_STAGES: Record<Stage, Stage[]> = {
  new: ['contacted'],
  contacted: ['contacted', 'contacted', 'proposal'],
  proposal: ['proposal', 'proposal', 'negotiating', 'negotiating', 'won', 'lost'],
  negotiating: ['negotiating', 'won', 'won', 'lost'],
  won: ['won'],
  lost: ['lost'],
};

export function generateCustomer(random: Random, staffIds: string[], now: number): Customer {
  const { pickItem, nextBoolean, nextInteger } = random;
  const surname = pickItem(words.SURNAMES);
  const nameParts = [surname, pickItem(words.FIRST_SYLLABLES), pickItem(words.SECOND_SYLLABLES)];
  const chineseName = nameParts.map(({ chinese }) => chinese).join('');
  const englishName = nextBoolean(0.6)
    ? `${pickItem(words.ENGLISH_NAMES)} ${surname.english}`
    : nameParts.map(({ english }) => english).join(' ');
  const [brand, trade] = [pickItem(words.BRANDS), pickItem(words.TRADES)];
  const toSlug = (text: string) => text.toLowerCase().replaceAll(' ', '');
  const prefersChinese = nextBoolean(0.55);
  const worksOnMainland = nextBoolean(0.2);
  const [ownerId, colleagueId] = [pickItem(staffIds), pickItem(staffIds)];
  const createdAt = now - nextInteger(3 * 24, 200 * 24) * HOUR_MS;

  return buildCustomer({
    id: random.nextId(),
    name: prefersChinese ? chineseName : englishName,
    otherName: prefersChinese ? englishName : chineseName,
    company: prefersChinese
      ? `${brand.chinese}${trade.chinese}有限公司`
      : `${brand.english} ${trade.english} Ltd`,
    phone: `+852${pickItem([5, 6, 9])}${nextInteger(1_000_000, 8_999_999)}`,
    otherPhone: worksOnMainland ? `+86138${nextInteger(10_000_000, 99_999_999)}` : null,
    email: nextBoolean(0.8)
      ? `${toSlug(englishName)}@${toSlug(brand.english + trade.english)}.example`
      : null,
    wechatId: worksOnMainland ? `${toSlug(englishName)}${nextInteger(10, 99)}` : null,
    source: pickItem(SOURCES),
    level: pickItem(['A', 'B', 'B', 'C', 'C', 'C', 'D', 'D'] as const),
    noMarketingAt: nextBoolean(0.03) ? createdAt : null,
    ownerId,
    collaboratorIds: colleagueId !== ownerId && nextBoolean(0.3) ? [colleagueId] : [],
    createdAt,
  });
}

/** A history in office hours, oldest first, that moves through the stages. */
export function generateFollowUps(
  random: Random,
  customer: Customer,
  count: number,
  now: number,
): FollowUp[] {
  const { pickItem, nextBoolean, nextInteger, nextFraction } = random;
  const maxDaysAgo = Math.floor((now - customer.createdAt) / DAY_MS) - 1;
  const instants = Array.from({ length: count }, () => {
    // Squaring favours recent days.
    const daysAgo = 1 + Math.floor(nextFraction() ** 2 * maxDaysAgo);
    return (
      getStartOfDay(toCalendarDate(now - daysAgo * DAY_MS)) +
      nextInteger(9 * 60, 18 * 60) * MINUTE_MS
    );
  }).sort((first, second) => first - second);

  let stage: Stage = 'new';
  return instants.map((occurredAt, index) => {
    const isReached = nextBoolean(0.85);
    const previousStage = stage;
    if (isReached) stage = pickItem(NEXT_STAGES[stage]);
    const hasNextAction = index === count - 1 && !isFinalStage(stage) && nextBoolean(0.7);
    const nextActionDay = Math.max(
      occurredAt + DAY_MS,
      now + pickItem([-4, -1, 0, 0, 1, 2, 3, 5, 7, 10, 14]) * DAY_MS,
    );

    return buildFollowUp(customer, {
      id: random.nextId(),
      staffId: nextBoolean(0.8) ? customer.ownerId : pickItem(customer.viewerIds),
      method: isReached ? pickItem(METHODS) : 'call',
      outcome: isReached ? 'reached' : 'noAnswer',
      stage,
      stageChosenAt: stage === previousStage ? null : occurredAt,
      note: isReached
        ? pickItem(isFinalStage(previousStage) ? words.COURTESY_NOTES : words.NOTES_BY_STAGE[stage])
        : '',
      occurredAt,
      nextActionAt: hasNextAction ? toNextActionInstant(toCalendarDate(nextActionDay)) : null,
    });
  });
}
