import type { Database } from '@sampan/backend/src/common/database';
import type { EditPayload, EditResult } from '@sampan/domain/edits/edit';
import type { Role } from '@sampan/domain/staff/schema';
import type { RemoteStore } from '@sampan/mobile/src/services/sync/ports';

import type { Random } from '../../../dev/sample/random';
import type { Account } from '../../../dev/testAccounts';

/** A server that holds only the accounts of dev/accounts.json: in memory, or the emulators. */
export interface TestServer {
  database: Database;
  insertRecords(recordsByCollection: Record<string, { id: string }[]>): Promise<void> | void;
  connect(account: Account): Promise<RemoteStore>;
  submitEditAsAdmin(payload: EditPayload): Promise<EditResult>;
  callFunctionAsAdmin(name: string, request: unknown): Promise<unknown>;
  setRoleClaim(staffId: string, role: Role): Promise<void>;
  /** The emulators deliver triggers by themselves, at any later time. */
  deliverTriggers(): Promise<void>;
  /** The delay to add to one message between a device and this server. */
  getLatencyMs(random: Random): number;
  /** Reopens the clients' listener streams. Only the emulators have any. */
  restartStreams?(): Promise<void>;
  close(): Promise<void> | void;
}
