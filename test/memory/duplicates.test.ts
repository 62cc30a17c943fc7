import {
  createDuplicatesModule,
  MAX_LOOKUPS_PER_HOUR,
} from '@sampan/backend/src/modules/duplicates';
import { HOUR_MS } from '@sampan/domain/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildCustomer, buildStaff } from '../../dev/sample/recordBuilders';
import { createMemoryBackend } from '../support/memoryBackend';

const [amy, ben] = ['amy', 'ben'].map((id) =>
  buildStaff({ id, displayName: id, email: `${id}@sampan.test`, role: 'staff' }),
);
const chan = buildCustomer({
  id: 'chan',
  name: '陳大文',
  phone: '+85291234567',
  otherPhone: '+85221234567',
  email: 'chan@acme.example',
  ownerId: ben.id,
});

let backend;
let now;

beforeEach(() => {
  now = Date.parse('2027-01-15T10:00+08:00');
  backend = createMemoryBackend({
    getCurrentTime: () => now,
    createModules: (context) => [createDuplicatesModule(context)],
  });
  backend.database.insertRecords({ staff: [amy, ben], customers: [chan] });
});

const findOwners = (caller, kind = 'phone', value = chan.phone) =>
  backend.callFunction(caller, 'findDuplicateOwners', { kind, value });

test.each([
  ['phone', '9123 4567'],
  ['phone', '+852 2123-4567'],
  ['email', 'Chan@Acme.example'],
])('a lookup of the %s %s reveals only the owner', async (kind, value) => {
  expect(await findOwners(amy, kind, value)).toEqual({ ownerIds: [ben.id] });
});

test('a customer that the caller can see is left to the replica', async () => {
  expect(await findOwners(ben)).toEqual({ ownerIds: [] });
});

test.each(['9123', '', null])('the incomplete phone %j is rejected', async (value) => {
  await expect(findOwners(amy, 'phone', value)).rejects.toMatchObject({ code: 'invalid-argument' });
});

describe('after a person has used up the hourly quota', () => {
  beforeEach(async () => {
    for (let count = 0; count < MAX_LOOKUPS_PER_HOUR; count++) await findOwners(amy);
  });

  test('their next lookup is rejected', async () => {
    await expect(findOwners(amy)).rejects.toMatchObject({ details: { reason: 'rateLimited' } });
  });

  test('a colleague is unaffected', async () => {
    expect(await findOwners(ben)).toEqual({ ownerIds: [] });
  });

  test('they can look up again an hour later', async () => {
    now += HOUR_MS;

    expect(await findOwners(amy)).toEqual({ ownerIds: [ben.id] });
  });
});
