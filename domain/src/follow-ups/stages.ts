import * as z from 'zod';

export const STAGES = ['new', 'contacted', 'proposal', 'negotiating', 'won', 'lost'] as const;
export const stageSchema = z.enum(STAGES);
export type Stage = z.infer<typeof stageSchema>;

export function isFinalStage(stage: Stage): boolean {
  return stage === 'won' || stage === 'lost';
}

/** A new choice must sort after the choice it replaces, even when the device clock is slow. */
export function getStageChoiceTime(
  customer: { stageChosenAt: number | null },
  now: number,
): number {
  return Math.max(now, (customer.stageChosenAt ?? 0) + 1);
}
