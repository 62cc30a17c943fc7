import { isManager, type Actor } from '../staff/policy';
import type { FollowUp } from './schema';
import { isFinalStage } from './stages';

// Each predicate assumes that the actor may edit the follow-up's customer.

export function canCorrectFollowUp(actor: Actor, followUp: FollowUp): boolean {
  return isManager(actor) || followUp.staffId === actor.id;
}

export function canUpdateProgress(actor: Actor, followUp: FollowUp): boolean {
  return isManager(actor) || !isFinalStage(followUp.stage);
}

/** True for the record that moved its customer to won or lost, not for a later courtesy call. */
export function isClosingFollowUp(followUp: FollowUp): boolean {
  return isFinalStage(followUp.stage) && followUp.stageChosenAt !== null;
}

export function canDeleteFollowUp(actor: Actor, followUp: FollowUp): boolean {
  return isClosingFollowUp(followUp) ? isManager(actor) : canCorrectFollowUp(actor, followUp);
}
