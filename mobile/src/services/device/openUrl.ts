import { Linking } from 'react-native';

/** Rejects when no installed app handles `url`. `canOpenURL` would need each scheme declared. */
export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}
