import { File } from 'expo-file-system';

/**
 * expo-file-system's own mock is an in-memory file system whose network tasks do nothing.
 * This makes them send requests with `fetch`, and returns their mock functions.
 */
export function connectFileSystemMock() {
  const startDownload = jest.fn(async (url, file, { headers }) => {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Unable to download a file: HTTP ${response.status}`);
    file.write(new Uint8Array(await response.arrayBuffer()));
    return file;
  });
  jest
    .spyOn(File, 'createDownloadTask')
    .mockImplementation((...args) => ({ downloadAsync: () => startDownload(...args) }));

  const startUpload = jest.spyOn(File.prototype, 'upload').mockImplementation(async function (
    url,
    { headers },
  ) {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: Buffer.from(this.bytesSync()),
    });
    return { status: response.status, body: await response.text() };
  });

  jest.spyOn(File.prototype, 'contentUri', 'get').mockImplementation(function () {
    return this.uri.replace('file://', 'content://sampan');
  });
  return { startDownload, startUpload };
}
