import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getAccount } from '../../dev/testAccounts';
import { connectFileSystemMock } from './support/fileSystemMock';
import { launchApp, pressButton, resetDevice, signIn } from './support/launchApp';
import { seedServer } from './support/seedServer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeAll(async () => {
  connectFileSystemMock();
  await seedServer({});
});
afterEach(resetDevice);

test('a customer from a picked vCard is exported to the share sheet', async () => {
  const pickedFile = new File(Paths.cache, 'picked');
  pickedFile.write('BEGIN:VCARD\r\nVERSION:3.0\r\nFN:陳大文\r\nEND:VCARD\r\n');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: pickedFile.uri, name: 'contacts.vcf' }] });
  await launchApp();
  await signIn(getAccount('manager'));

  await pressButton('Import customers');
  await pressButton('Choose file');
  await pressButton('Preview');
  await pressButton('Import 1 customer');
  await pressButton('View customers');
  await pressButton('Export');
  await pressButton('CSV file (.csv)');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const sharedFile = new File(shareAsync.mock.calls[0][0]);
  expect(sharedFile.name).toMatch(/^Sampan Customers [\d-]+\.csv$/);
  expect(sharedFile.textSync()).toContain('"陳大文"');
});
