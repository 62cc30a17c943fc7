import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { showToast } from '../../components/Toast';
import { deviceNotifications } from '../../services/device/notifications';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../../store/notificationPermission';
import { useAction } from '../shared/useAction';

export function NotificationsOffCallout() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const enabling = useAction(async () => {
    if (permission === 'undetermined') requestNotificationPermission(t('notices.title'));
    else if (deviceNotifications.openSettings) await deviceNotifications.openSettings();
    else showToast(t('notices.browserSettingsHint'), { tone: 'info' });
  });
  if (permission === undefined || permission === 'granted') return null;

  const label = t(permission === 'denied' ? 'notices.openSettings' : 'notices.turnOn');
  return (
    <Callout
      tone="warning"
      icon="notifications-off-outline"
      message={t('notices.off')}
      action={<Button variant="text" label={label} onPress={enabling.run} />}
    />
  );
}
