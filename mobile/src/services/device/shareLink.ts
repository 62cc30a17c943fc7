import { Share } from 'react-native';

export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  // Android drops the `url` option.
  await Share.share({ message: url });
  return 'shared';
}
