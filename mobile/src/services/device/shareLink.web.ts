import { setStringAsync } from 'expo-clipboard';

/** Copies `url` in a browser that has no share sheet. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    if (!(await setStringAsync(url))) throw new Error('The browser denied clipboard access');
    return 'copied';
  }
  try {
    await navigator.share({ url });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  }
  return 'shared';
}
