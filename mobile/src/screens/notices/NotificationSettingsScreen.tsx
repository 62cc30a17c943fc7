import { NOTICE_GROUPS, type NoticeGroup } from '@sampan/domain/notices/groups';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { DividedCard } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { useMutedNoticeGroups } from '../../store/notices';
import { useSession } from '../../store/session/hooks';
import { useAction } from '../shared/useAction';
import { ExactAlarmCallout } from './ExactAlarmCallout';
import { NotificationsOffCallout } from './NotificationsOffCallout';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { engine } = useSession();
  const mutedGroups = useMutedNoticeGroups();
  const change = useAction((changedGroup: NoticeGroup, isOn: boolean) => {
    const groups = NOTICE_GROUPS.filter((group) =>
      group === changedGroup ? !isOn : mutedGroups.includes(group),
    );
    return engine.submitEdit({ kind: 'notice.mute', groups }, '');
  });

  return (
    <ScrollScreen>
      <NotificationsOffCallout />
      <ExactAlarmCallout />
      <DividedCard>
        {NOTICE_GROUPS.map((group) => (
          <SwitchRow
            key={group}
            label={t(`notices.groups.${group}`)}
            value={!mutedGroups.includes(group)}
            onChange={(isOn) => change.run(group, isOn)}
          />
        ))}
      </DividedCard>
      <AppText variant="caption" tone="muted">
        {t('notices.offHint')}
      </AppText>
    </ScrollScreen>
  );
}
