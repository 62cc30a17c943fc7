import { editResultSchema, editSchema } from '@sampan/domain/edits/edit';

import type { RemoteStore } from '../sync/ports';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';
import { fetchAccount } from './fetchAccount';
import { createListenFunction } from './listeners';
import { createRestRequests } from './restRequests';

const SUBMIT_EDIT = { name: 'submitEdit', request: editSchema, response: editResultSchema };

export function createRemoteStore(client: FirebaseClient, userId: string): RemoteStore {
  return {
    ...createRestRequests(client.restFirestore),
    listen: createListenFunction(client.streamingFirestore),
    checkAccount: (options) => fetchAccount(client, userId, options),
    submitEdit: (edit) => callFunction(client, SUBMIT_EDIT, edit),
  };
}
