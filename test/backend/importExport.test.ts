import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getTransferPath, UPLOAD_CONTENT_TYPE } from '@sampan/domain/api/transfer';
import { exportRecordsContract } from '@sampan/domain/export/api';
import { NO_FOLLOW_UP_FILTERS } from '@sampan/domain/follow-ups/filters';
import { uploadImportFileContract } from '@sampan/domain/import/api';
import { doc, getFirestore, setDoc } from 'firebase/firestore/lite';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { buildCustomer, buildFollowUp } from '../../dev/sample/recordBuilders';
import { connectClient } from '../support/client';
import { BIG5_FILE } from '../support/importFiles';
import {
  amy,
  ben,
  listLiveRecords,
  manager,
  readRecord,
  resetServer,
  server,
} from '../support/server';

beforeEach(() => resetServer());

async function sendTransfer(client, contract, request, body?) {
  const idToken = await client.firebase.auth.currentUser.getIdToken();
  return fetch(server.getFunctionUrl(getTransferPath(contract, request)), {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': UPLOAD_CONTENT_TYPE },
    body,
  });
}

/** Returns the request that imports the first column as names, for the client's own user. */
async function uploadText(client, text) {
  const response = await sendTransfer(client, uploadImportFileContract, null, text);
  return {
    ...(await response.json()),
    encoding: null,
    sheetName: null,
    mapping: ['name'],
    dateOrder: null,
    keepsUnmappedColumns: false,
    skipsFirstRow: false,
    defaultOwnerId: client.userId,
  };
}

const uploadNames = (client, names) => uploadText(client, ['Name', ...names].join('\n'));

async function requestFollowUpExport(account) {
  const list = { collection: 'followUps', filters: NO_FOLLOW_UP_FILTERS };
  return sendTransfer(await connectClient(account), exportRecordsContract, {
    list,
    format: 'csv',
    locale: 'en',
  });
}

describe('functions', () => {
  test('two simultaneous runs of one file add each customer once', async () => {
    const client = await connectClient(amy);
    const request = await uploadNames(
      client,
      Array.from({ length: 450 }, (_, index) => `Person ${index}`),
    );

    await Promise.allSettled([
      client.callFunction('runImport', request),
      client.callFunction('runImport', request),
    ]);

    expect(await listLiveRecords('customers')).toHaveLength(450);
  });

  test('a row with the name and other phone of a stored customer is present', async () => {
    const fields = { id: 'chan', name: 'Chan', otherPhone: '+85291234567', ownerId: amy.id };
    await server.insertRecords({ customers: [buildCustomer(fields)] });
    const client = await connectClient(amy);
    const file = 'Name,Phone\nChan,91234567';
    const request = { ...(await uploadText(client, file)), mapping: ['name', 'phone'] };

    expect(await client.callFunction('previewImport', request)).toMatchObject({ presentCount: 1 });
  });

  test('the progress of a job counts its added customers', async () => {
    const client = await connectClient(amy);
    const request = await uploadNames(client, ['Chan', 'Wong']);
    const { jobId } = await client.callFunction('previewImport', request);

    await client.callFunction('runImport', request);

    expect(
      await client.callFunction('getImportProgress', { jobId, uploadId: request.uploadId }),
    ).toEqual({ addedCount: 2 });
  });

  test("a colleague cannot read another person's upload", async () => {
    const { uploadId } = await uploadNames(await connectClient(amy), ['Chan']);
    const colleague = await connectClient(ben);

    await expect(
      colleague.callFunction('inspectImport', { uploadId, encoding: null, sheetName: null }),
    ).rejects.toMatchObject({ details: { reason: 'uploadExpired' } });
  });

  test('a manager exports follow-ups', async () => {
    const customer = buildCustomer({ id: 'chan', name: '陳大文', ownerId: amy.id });
    const followUp = buildFollowUp(customer, { id: 'call', note: 'Sent the quotation' });
    await server.insertRecords({ customers: [customer], followUps: [followUp] });
    // The summary trigger's transaction would otherwise block the next test's reset.
    await expect
      .poll(() => readRecord('customers', customer.id))
      .toMatchObject({ lastFollowUpAt: followUp.occurredAt });

    const response = await requestFollowUpExport(manager);

    expect(await response.text()).toMatch(/陳大文.*Sent the quotation/);
  });

  test('staff cannot export', async () => {
    expect((await requestFollowUpExport(amy)).status).toBe(403);
  });
});

test.each(['importJobs/job', 'quotas/duplicateLookups'])(
  'the rules deny a person writing their own %s',
  async (documentPath) => {
    const { firebase } = await connectClient(amy);

    await expect(
      setDoc(doc(getFirestore(firebase.auth.app), `staff/${amy.id}/${documentPath}`), {}),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  },
);

describe('npm run import', () => {
  async function runImportCommand(content, ...options) {
    const directory = await mkdtemp(path.join(tmpdir(), 'sampan-import-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(path.join(directory, 'customers.csv'), content);
    const npmArguments = [
      '--prefix',
      process.cwd(),
      'run',
      '-s',
      'import',
      '--',
      'customers.csv',
      ...options,
    ];
    return promisify(execFile)('npm', npmArguments, { cwd: directory });
  }

  test("a dry run prints only JSON, for a file relative to the caller's directory", async () => {
    const { stdout } = await runImportCommand('Name,Phone\n陳大文,8.6138E+12\n', '--dry-run');

    expect(JSON.parse(stdout)).toMatchObject({
      rows: [{ name: '陳大文', phone: null, source: 'other', level: 'C' }],
      problems: [{ line: 2, field: 'phone', message: expect.stringContaining('8.6138E+12') }],
    });
    expect(await listLiveRecords('customers')).toEqual([]);
  });

  test('an unreadable file exits with status 1 and names the cause', async () => {
    await expect(runImportCommand(BIG5_FILE, '--dry-run')).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/--encoding big5 reads: .*陳大文/),
    });
  });

  test('a real run stores the customers for --owner', async () => {
    await runImportCommand(BIG5_FILE, '--encoding', 'big5', '--owner', ben.email);

    expect(await listLiveRecords('customers')).toContainEqual(
      expect.objectContaining({ name: '陳大文', ownerId: ben.id }),
    );
  });
});
