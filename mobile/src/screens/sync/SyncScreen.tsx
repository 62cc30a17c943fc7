import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { layoutStyles, Row } from '../../components/Layout';
import { SectionedList } from '../../components/SectionedList';
import { StateView } from '../../components/StateView';
import { showToast } from '../../components/Toast';
import { spacing } from '../../config/theme';
import type { CorruptEntry, QueueEntry } from '../../services/sync/EditQueue';
import { useSession, useSyncState } from '../../store/session/hooks';
import { CorruptEntryCard, QueueEntryCard } from './queueCards';
import { useLastSyncText } from './useLastSyncText';

const STATUS_TONES = { connecting: 'info', online: 'success', offline: 'warning' } as const;

function StatusCard({ waitingCount }: { waitingCount: number }) {
  const { t } = useTranslation();
  const { engine } = useSession();
  const status = useSyncState(({ connectionStatus }) => connectionStatus);
  const isStorageFull = useSyncState((state) => state.isStorageFull);
  const sendNow = () => {
    engine.syncNow();
    if (status !== 'online') showToast(t('sync.reconnecting'), { tone: 'info' });
  };
  return (
    <Card style={styles.statusCard}>
      <Row>
        <AppText tone="secondary" style={layoutStyles.fill}>
          {useLastSyncText()}
        </AppText>
        <Badge label={t(`sync.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      {isStorageFull && <Callout tone="warning" message={t('sync.storageFull')} />}
      {waitingCount > 0 && (
        <Button icon="cloud-upload-outline" label={t('sync.sendNow')} onPress={sendNow} />
      )}
    </Card>
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const pendingEntries = useSyncState((state) => state.pendingEntries);
  const notSavedEntries = useSyncState((state) => state.notSavedEntries);
  const corruptEntries = useSyncState((state) => state.corruptEntries);

  return (
    <SectionedList<QueueEntry | CorruptEntry>
      sections={[
        { title: t('sync.notSaved'), items: [...notSavedEntries, ...corruptEntries] },
        { title: t('sync.waitingCount', { count: pendingEntries.length }), items: pendingEntries },
      ]}
      getKey={(entry) => ('edit' in entry ? entry.edit.id : entry.id)}
      renderRow={(entry) =>
        'edit' in entry ? <QueueEntryCard entry={entry} /> : <CorruptEntryCard entry={entry} />
      }
      ListHeaderComponent={<StatusCard waitingCount={pendingEntries.length} />}
      ListEmptyComponent={
        <StateView
          icon="cloud-done-outline"
          title={t('sync.upToDate')}
          message={t('sync.upToDateHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  statusCard: { marginVertical: spacing.sm },
});
