import { DAY_MS } from '@sampan/domain/time/durations';

import { ACCOUNTS } from '../testAccounts';
import type { EmulatorAdmin } from '../tooling/emulatorAdmin';
import { generateFirm } from './generateFirm';
import { buildCustomer } from './recordBuilders';
import { seedSampleLibrary } from './sampleLibrary';

const SAMPLE_SIZE = { staffCount: ACCOUNTS.length, customerCount: 120, followUpCount: 480 };

export async function seedSampleFirm(admin: EmulatorAdmin, fileDirectory: string): Promise<void> {
  const firm = generateFirm({ ...SAMPLE_SIZE, seed: 852, now: Date.now() });
  // Two people entered twice, so that merging can be tried.
  for (const { id, name, otherName, phone } of firm.customers.slice(0, 2)) {
    const fields = { id: `${id}-duplicate`, name: otherName ?? name, phone, ownerId: 'carmen' };
    firm.customers.push(
      buildCustomer({ ...fields, source: 'event', createdAt: Date.now() - 20 * DAY_MS }),
    );
  }
  await admin.runWithoutTriggers(() => admin.insertRecords(firm));
  await seedSampleLibrary(admin, fileDirectory);
}
