import { ACCOUNTS } from '../testAccounts';
import type { EmulatorAdmin } from '../tooling/emulatorAdmin';
import { generateFirm } from './generateFirm';
import { seedSampleLibrary } from './sampleLibrary';

const SAMPLE_SIZE = { staffCount: ACCOUNTS.length, customerCount: 120, followUpCount: 480 };

export async function seedSampleFirm(admin: EmulatorAdmin, fileDirectory: string): Promise<void> {
  const firm = generateFirm({ ...SAMPLE_SIZE, seed: 852, now: Date.now() });
  await admin.runWithoutTriggers(() => admin.insertRecords(firm));
  await seedSampleLibrary(admin, fileDirectory);
}
