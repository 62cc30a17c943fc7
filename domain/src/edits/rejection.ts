export const REJECTION_REASONS = [
  'malformed',
  'notFound',
  'customerDeleted',
  'customerMerged',
  'noAccess',
  'notAllowed',
  'alreadyExists',
  'inactiveStaff',
  'tooManyStaff',
  'stageFinal',
  'endBeforeStart',
  'dueBeforeStart',
  'dueDateLocked',
] as const;

export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** A business rule forbids the edit. Unlike any other failure, it is never retried. */
export class EditRejectedError extends Error {
  constructor(readonly reason: RejectionReason) {
    super(`Edit rejected: ${reason}`);
  }
}

export function assertAllowed(condition: unknown, reason: RejectionReason): asserts condition {
  if (!condition) throw new EditRejectedError(reason);
}
