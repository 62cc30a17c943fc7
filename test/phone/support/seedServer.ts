/** Leaves only the test accounts and these records in the emulators. */
export async function seedServer(recordsByCollection = {}) {
  await globalThis.emulatorAdmin.resetServer();
  await globalThis.emulatorAdmin.insertRecords(recordsByCollection);
}
