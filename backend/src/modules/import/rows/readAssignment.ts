import type { Assignment } from '@sampan/domain/customers/ownershipHistory';
import { excludeOwner } from '@sampan/domain/edits/viewers';
import { foldText } from '@sampan/domain/search/foldText';
import { isManager, type Actor } from '@sampan/domain/staff/policy';
import type { Staff } from '@sampan/domain/staff/schema';
import { MAX_STAFF_LIST_LENGTH } from '@sampan/domain/validation/fields';

import type { RowReader } from './RowReader';

const BRACKETED_ADDRESS = /<([^<>]+)>$/;
const WORD = /\p{sc=Han}+|[^\P{L}\p{sc=Han}]+|\d+/gu;

function listWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

/** Finds the one active person with an e-mail address, a name, or whole words of a name. */
function createStaffFinder(staff: readonly Staff[]): (text: string) => string | undefined {
  const members = staff.map((member) => ({ ...member, words: listWords(member.displayName) }));

  function listMatches(text: string) {
    const address = (BRACKETED_ADDRESS.exec(text)?.[1] ?? text).toLowerCase();
    if (address.includes('@')) return members.filter(({ email }) => email === address);

    const words = listWords(text);
    if (words.length === 0) return [];
    const matches = members.filter((member) => words.every((word) => member.words.includes(word)));
    const exactMatches = matches.filter((member) => member.words.length === words.length);
    return exactMatches.length > 0 ? exactMatches : matches;
  }

  return (text) => {
    const [match, ...otherMatches] = listMatches(text);
    return match?.active && otherMatches.length === 0 ? match.id : undefined;
  };
}

function splitStaffList(text: string): string[] {
  // A name that is followed by its address may itself contain a separator.
  const separator = text.endsWith('>') ? /(?<=>)\s*[;,\n]/ : /[;,/\n、，；]/;
  return text
    .split(separator)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** Managers import for anyone, and staff for themselves. */
export function createAssignmentReader(
  staff: readonly Staff[],
  actor: Actor,
  defaultOwnerId: string,
) {
  const findStaffId = createStaffFinder(staff);
  const findOwnId = (text: string) => (findStaffId(text) === actor.id ? actor.id : undefined);

  return (reader: RowReader): Assignment => {
    const namedOwnerId = isManager(actor)
      ? reader.parseCell('owner', findStaffId, 'unknownStaff')
      : reader.parseCell('owner', findOwnId, 'ownerNotAllowed');
    const ownerId = namedOwnerId ?? defaultOwnerId;

    const cell = reader.takeCell('collaborators');
    if (!cell) return { ownerId, collaboratorIds: [] };
    const entries = splitStaffList(cell.text);
    const staffIds = entries
      .slice(0, MAX_STAFF_LIST_LENGTH)
      .flatMap((entry) => findStaffId(entry) ?? []);
    if (staffIds.length < entries.length) reader.rejectCell(cell, 'unknownStaff');
    return { ownerId, collaboratorIds: excludeOwner(staffIds, ownerId) };
  };
}
