import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { getTintStyle, spacing, type Tone } from '../../config/theme';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useIsOffline, useSyncState } from '../../store/session/hooks';
import { useLastSyncText } from './useLastSyncText';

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
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          )}
        </Column>
        <Icon name="chevron-forward" tone={tone} size={16} />
      </Row>
    </Touchable>
  );
}

function OfflineBanner() {
  const { t } = useTranslation();
  const count = useSyncState(({ pendingEntries }) => pendingEntries.length);
  const details = [count > 0 && t('sync.waitingCount', { count }), useLastSyncText()];
  return (
    <Banner
      icon="cloud-offline"
      tone="warning"
      title={t('sync.statuses.offline')}
      detail={details.filter(Boolean).join(' · ')}
    />
  );
}

/** Appears while offline, and while an edit needs the person's attention. */
export function SyncBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isStuck = useSyncState(({ stuckEditId }) => stuckEditId !== null);
  const notSavedCount = useSyncState(
    ({ notSavedEntries, corruptEntries }) => notSavedEntries.length + corruptEntries.length,
  );

  if (isOffline) return <OfflineBanner />;
  if (!isStuck && notSavedCount === 0) return null;
  const title = isStuck ? t('sync.stuckBanner') : t('sync.notSavedCount', { count: notSavedCount });
  return <Banner icon="alert-circle" tone="danger" title={title} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderWidth: 0, borderBottomWidth: 1 },
});
