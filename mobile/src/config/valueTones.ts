import type { Level } from '@sampan/domain/customers/schema';
import type { Stage } from '@sampan/domain/follow-ups/stages';
import type { DueState } from '@sampan/domain/service-records/rules';
import type { ServiceStatus } from '@sampan/domain/service-records/schema';
import type { Role } from '@sampan/domain/staff/schema';
import type { CallReason } from '@sampan/domain/today/callReason';

import type { Tone } from './theme';

export const LEVEL_TONES: Record<Level, Tone> = {
  A: 'success',
  B: 'info',
  C: 'warning',
  D: 'secondary',
};

export const STAGE_TONES: Record<Stage, Tone> = {
  new: 'secondary',
  contacted: 'info',
  proposal: 'violet',
  negotiating: 'warning',
  won: 'success',
  lost: 'danger',
};

export const ROLE_TONES: Record<Role, Tone> = {
  staff: 'success',
  manager: 'info',
  admin: 'accentOnTint',
};

export const SERVICE_STATUS_TONES: Record<ServiceStatus, Tone> = {
  pending: 'violet',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'secondary',
};

export const DUE_STATE_TONES: Record<DueState, Tone> = { overdue: 'danger', dueSoon: 'warning' };

export const CALL_REASON_TONES: Record<CallReason, Tone> = {
  overdue: 'danger',
  dueToday: 'warning',
  goingCold: 'info',
};
