import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { getTintStyle, MAX_COMPACT_FONT_SCALE, spacing, type Tone } from '../../config/theme';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useSyncState } from '../../store/session/hooks';
import { useLastSyncText } from './useLastSyncText';

/** Online, fewer edits are sent too quickly for a banner to be read. */
const MIN_BACKLOG_COUNT = 5;

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

function Banner({ icon, tone, title, detail }: BannerProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      testID="sync-banner"
      onPress={() => navigation.navigate('Sync')}
      style={[getTintStyle(tone), styles.banner]}
    >
      <Row aria-live="polite">
        <Icon name={icon} tone={tone} size={18} />
        <Column fill gap="none">
          <AppText variant="label" tone={tone} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {detail}
            </AppText>
          )}
        </Column>
        <Icon name="chevron-forward" tone={tone} size={16} />
      </Row>
    </Touchable>
  );
}

/** Separate from `SyncBanner`, so that only a visible banner renders again when the queue changes. */
function QueueBanner(props: Omit<BannerProps, 'detail'>) {
  const { t } = useTranslation();
  const count = useSyncState(({ pendingEntries }) => pendingEntries.length);
  const details = [count > 0 && t('sync.waitingCount', { count }), useLastSyncText()];
  return <Banner {...props} detail={details.filter(Boolean).join(' · ')} />;
}

/** Appears while offline, while an edit needs the person's attention, and while a backlog is sent. */
export function SyncBanner() {
  const { t } = useTranslation();
  const status = useSyncState(({ connectionStatus }) => connectionStatus);
  const hasBacklog = useSyncState(
    ({ pendingEntries }) => pendingEntries.length >= MIN_BACKLOG_COUNT,
  );
  const isStuck = useSyncState(({ stuckEditId }) => stuckEditId !== null);
  const notSavedCount = useSyncState(
    ({ notSavedEntries, corruptEntries }) => notSavedEntries.length + corruptEntries.length,
  );

  if (status === 'offline') {
    return <QueueBanner icon="cloud-offline" tone="warning" title={t('sync.statuses.offline')} />;
  }
  if (isStuck || notSavedCount > 0) {
    const title = isStuck
      ? t('sync.stuckBanner')
      : t('sync.notSavedCount', { count: notSavedCount });
    return <Banner icon="alert-circle" tone="danger" title={title} />;
  }
  if (!hasBacklog) return null;
  const title = status === 'online' ? t('sync.sending') : t('sync.statuses.connecting');
  return <QueueBanner icon="cloud-upload" tone="info" title={title} />;
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
    borderWidth: 0,
    borderBottomWidth: 1,
  },
});
