import type { Level } from '@sampan/domain/customers/schema';
import type { Stage } from '@sampan/domain/follow-ups/stages';
import type { Role } from '@sampan/domain/staff/schema';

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
