import { APP_CONFIG_PATH } from '@sampan/domain/app-version/appConfig';
import { setPasswordFromLink } from '@sampan/mobile/src/services/firebase/authentication';
import { fetchAppConfig } from '@sampan/mobile/src/services/firebase/fetchAppConfig';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { runServerCommand } from '../support/accountSetup';
import { connectClient } from '../support/client';
import { listLiveRecords, resetServer, server } from '../support/server';

describe('npm run setup', () => {
  const email = 'grace@firm.test';
  const runSetup = (address) => runServerCommand('setup', '--email', address, '--name', 'Grace Ho');
  let firstRun;

  beforeAll(async () => {
    await resetServer([]);
    firstRun = await runSetup(email);
  });

  test('creates an administrator, who sets a password through the printed link', async () => {
    const link = new URL(firstRun.stdout.trim().split('\n').at(-1));
    const { firebase } = await connectClient();

    await setPasswordFromLink(firebase, link.searchParams.get('oobCode'), 'victoria-1');

    const { remote } = await connectClient({ email, password: 'victoria-1' });
    expect(await remote.checkAccount({ refreshToken: false })).toMatchObject({
      status: 'active',
      actor: { role: 'admin' },
    });
  });

  test.each([email, 'other@firm.test'])('refuses a second run for %s', async (address) => {
    await expect(runSetup(address)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('already has an administrator'),
    });
    expect(await listLiveRecords('staff')).toMatchObject([{ email }]);
  });
});

describe('npm run set-version', () => {
  const savedConfig = {
    minVersion: '9.0.0',
    latestVersion: '9.0.0',
    iosStoreUrl: 'https://store.example/sampan',
    androidStoreUrl: null,
  };
  const fetchConfigSignedOut = async () => fetchAppConfig((await connectClient()).firebase);

  beforeEach(async () => void (await server.firestore.doc(APP_CONFIG_PATH).set(savedConfig)));

  test('changes only the given values', async () => {
    await runServerCommand('set-version', '--min', '1.0.0');

    expect(await fetchConfigSignedOut()).toEqual({ ...savedConfig, minVersion: '1.0.0' });
  });

  test('refuses a minimum above the latest version', async () => {
    await expect(runServerCommand('set-version', '--min', '10.0.0')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('latestBelowMinimum'),
    });
    expect(await fetchConfigSignedOut()).toEqual(savedConfig);
  });
});
