import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** `role="alert"` is announced only in a browser. */
export function useErrorAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
