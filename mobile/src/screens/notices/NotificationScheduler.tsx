import { StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useToday } from '../../components/useToday';
import { useLocale } from '../../config/i18n';
import { useAppNavigation } from '../../navigation/routeTypes';
import { deviceNotifications } from '../../services/device/notifications';
import { reportError } from '../../services/reportError';
import { planLocalNotifications } from '../../store/localNotifications';
import { useMutedNoticeGroups } from '../../store/notices';
import {
  refreshNotificationPermission,
  useNotificationPermission,
} from '../../store/notificationPermission';
import { useOwnScheduleEntries } from '../../store/schedule';
import { useSignOutTask } from '../../store/session/hooks';
import { useOwnCallCustomers } from '../../store/today';
import { usePushRegistration } from '../../store/usePushRegistration';

function useLocalNotifications(isEnabled: boolean): void {
  const { t } = useTranslation();
  const locale = useLocale();
  const entries = useOwnScheduleEntries();
  const customers = useOwnCallCustomers();
  const mutedGroups = useMutedNoticeGroups();
  const permission = useNotificationPermission();
  const today = useToday();
  const isSigningOutRef = useRef(false);

  useEffect(() => {
    if (permission !== 'granted' || isSigningOutRef.current) return;
    const notifications = isEnabled
      ? planLocalNotifications({ entries, customers, mutedGroups, locale, now: Date.now() })
      : [];
    deviceNotifications
      .replaceScheduled(notifications, t('notices.title'))
      .catch((error: unknown) => reportError('schedule local notifications', error));
  }, [isEnabled, permission, entries, customers, mutedGroups, locale, today, t]);

  useSignOutTask(
    useCallback(() => {
      isSigningOutRef.current = true;
      return deviceNotifications.removeAll();
    }, []),
  );
}

/** Rings reminders on the device unless a gateway does, and opens the record of a tapped one. */
export function NotificationScheduler() {
  const navigation = useAppNavigation();
  const hasGateway = usePushRegistration();
  useLocalNotifications(!hasGateway);

  useEffect(() => {
    refreshNotificationPermission();
    const subscription = AppState.addEventListener('change', refreshNotificationPermission);
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      deviceNotifications.subscribeToTaps((target) => {
        if (target?.screen !== 'entry') return navigation.navigate(target ? 'Today' : 'Notices');
        // Outside a screen, `navigation` is the container, which has no `push`.
        navigation.dispatch(StackActions.push('ScheduleEntry', { entryId: target.entryId }));
      }),
    [navigation],
  );
  return null;
}
