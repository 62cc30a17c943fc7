import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { buildCategory, buildVideo } from '../../dev/sample/libraryBuilders';
import { getAccount } from '../../dev/testAccounts';
import { connectFileSystemMock } from './support/fileSystemMock';
import { launchApp, pressButton, resetDevice, signIn, user } from './support/launchApp';
import { seedServer } from './support/seedServer';
import { videoPlayers } from './support/videoMock';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const VIDEO_URL = 'https://videos.example/intro.mp4';

beforeAll(async () => {
  connectFileSystemMock();
  await seedServer({
    categories: [
      buildCategory({ id: 'sales', kind: 'video', name: 'Sales', order: 0 }),
      buildCategory({ id: 'forms', kind: 'document', name: 'Forms', order: 0 }),
    ],
    videos: [
      buildVideo({
        id: 'intro',
        categoryId: 'sales',
        title: 'Intro',
        description: '',
        url: VIDEO_URL,
      }),
    ],
  });
});
beforeEach(async () => {
  await launchApp();
  await signIn(getAccount('manager'));
  await user.press(screen.getByRole('tab', { name: 'Library' }));
});
afterEach(resetDevice);

test('a video plays, shares its link, and pauses when its screen is covered', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await user.press(await screen.findByText('Intro'));

  await pressButton('Play video');
  expect(videoPlayers.at(-1)).toMatchObject({ source: VIDEO_URL, playing: true });

  await pressButton('Share link');
  expect(share).toHaveBeenCalledWith({ message: VIDEO_URL });

  await pressButton('Edit');
  await waitFor(() => expect(videoPlayers.at(-1).playing).toBe(false));
});

test('an uploaded file is downloaded for sharing, and a sign-out in a later launch wipes it', async () => {
  const pickedFile = new File(Paths.cache, 'picked');
  pickedFile.write('公司註冊,6800');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: pickedFile.uri, name: '收費表.csv' }] });
  await user.press(await screen.findByRole('radio', { name: 'Documents' }));
  await user.press(await screen.findByRole('radio', { name: 'Forms' }));
  await pressButton('Add document');
  await pressButton(/^File:/);
  await screen.findByText('收費表.csv · 1 KB');
  await pressButton('Save');

  await pressButton('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const sharedFile = new File(shareAsync.mock.calls[0][0]);
  expect([sharedFile.name, sharedFile.textSync()]).toEqual(['收費表.csv', '公司註冊,6800']);

  await launchApp();
  await user.press(await screen.findByRole('tab', { name: 'Me' }));
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(new Directory(Paths.document).list()).toEqual([]);
});
