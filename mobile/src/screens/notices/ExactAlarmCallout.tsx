import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { deviceNotifications } from '../../services/device/notifications';
import { useAction } from '../shared/useAction';

/** Android only. It is always shown there, because the app cannot read this permission. */
export function ExactAlarmCallout() {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = deviceNotifications;
  const opening = useAction(async () => openExactAlarmSettings?.());
  if (!openExactAlarmSettings) return null;

  return (
    <Callout
      icon="alarm-outline"
      message={t('notices.exactAlarmHint')}
      action={
        <Button variant="text" label={t('notices.openAlarmSettings')} onPress={opening.run} />
      }
    />
  );
}
