import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';

/** Groups the digits of a stored number for display. A number without + is left ungrouped. */
export function formatPhone(storedPhone: string): string {
  return formatIncompletePhoneNumber(storedPhone);
}
