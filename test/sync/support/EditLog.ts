import type { RemoteStore } from '@sampan/mobile/src/services/sync/ports';

/** One request for an edit. `startStep` and `endStep` order it among all requests. */
export interface EditAttempt {
  editId: string;
  status: string;
  startStep: number;
  endStep: number;
}

/** What the server answered to each write request, whether or not the answer reached the device. */
export class EditLog {
  private readonly attempts: EditAttempt[] = [];
  private step = 0;

  listAttempts(editId: string, status: string): EditAttempt[] {
    return this.attempts.filter(
      (attempt) => attempt.editId === editId && attempt.status === status,
    );
  }

  wrapRemote(remote: RemoteStore): RemoteStore {
    return {
      ...remote,
      submitEdit: (edit) => this.recordAttempt(edit.id, remote.submitEdit(edit)),
      commitWrites: (writes) => {
        const receipt = writes.find(({ path }) => path.includes('/receipts/'));
        return this.recordAttempt(receipt.path.split('/').at(-1), remote.commitWrites(writes));
      },
    };
  }

  private async recordAttempt(editId: string, request) {
    const startStep = (this.step += 1);
    const response = await request;
    const status = response === 'committed' ? 'applied' : (response.status ?? response);
    this.attempts.push({ editId, status, startStep, endStep: (this.step += 1) });
    return response;
  }
}
