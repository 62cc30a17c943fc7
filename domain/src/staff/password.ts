import * as z from 'zod';

import { countCharacters } from '../validation/fields';
import { encodeValidationMessage } from '../validation/messages';

const MIN_PASSWORD_LENGTH = 8;

export const PASSWORD_RULES = [
  { name: 'length', isMet: (password: string) => countCharacters(password) >= MIN_PASSWORD_LENGTH },
  { name: 'letter', isMet: (password: string) => /[a-z]/i.test(password) },
  { name: 'digit', isMet: (password: string) => /\d/.test(password) },
] as const;

/** Not checked against the rules, which an existing password may predate. */
export const currentPasswordSchema = z.string().min(1, encodeValidationMessage('required'));

export const newPasswordSchema = z
  .object({
    newPassword: z
      .string()
      .refine(
        (password) => PASSWORD_RULES.every(({ isMet }) => isMet(password)),
        encodeValidationMessage('weakPassword'),
      ),
    confirmation: z.string(),
  })
  .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
    path: ['confirmation'],
    error: encodeValidationMessage('passwordMismatch'),
  });

export const passwordChangeSchema = newPasswordSchema
  .safeExtend({ currentPassword: currentPasswordSchema })
  .refine(({ currentPassword, newPassword }) => currentPassword !== newPassword, {
    path: ['newPassword'],
    error: encodeValidationMessage('samePassword'),
  });

export type NewPassword = z.infer<typeof newPasswordSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
