import type { CollectionName } from '@sampan/domain/records/collections';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column } from '../../components/Layout';
import { LoadingView, NoMatchView, StateView } from '../../components/StateView';
import { spacing } from '../../config/theme';
import { useCoverage, useMissingRecordStatus } from '../../store/records';
import { useIsOffline } from '../../store/session/hooks';
import type { OlderRecords } from '../../store/useOlderRecords';

type ListEmptyStateProps = PropsWithChildren<{ collection: CollectionName; isFiltered: boolean }>;

/** Explains a list without rows. `children` are shown when there really are no records. */
export function ListEmptyState({ collection, isFiltered, children }: ListEmptyStateProps) {
  const { t } = useTranslation();
  const { isLoaded } = useCoverage(collection);
  const isOffline = useIsOffline();

  if (isLoaded) return isFiltered ? <NoMatchView /> : children;
  if (!isOffline) return <LoadingView />;
  return (
    <StateView
      icon="cloud-offline-outline"
      title={t('common.notDownloaded')}
      message={t('common.notDownloadedHint')}
    />
  );
}

export function MissingRecordView({ collection, id }: { collection: CollectionName; id: string }) {
  const { t } = useTranslation();
  const status = useMissingRecordStatus(collection, id);
  if (status === 'loading') return <LoadingView />;
  return (
    <StateView
      icon="help-circle-outline"
      title={t('common.notFound')}
      message={t(status === 'notFound' ? 'common.notFoundHint' : 'common.olderNeedConnection')}
    />
  );
}

/** Ends a list that may continue beyond the replica's window. */
export function OlderRecordsFooter({ older: { status, loadMore } }: { older: OlderRecords }) {
  const { t } = useTranslation();
  if (status === 'complete') return null;
  if (status === 'loading') return <LoadingView />;
  return (
    <Column style={styles.footer}>
      {status === 'failed' && <Callout tone="danger" message={t('common.loadOlderFailed')} />}
      {status === 'offline' ? (
        <Callout
          tone="warning"
          icon="cloud-offline-outline"
          message={t('common.olderNeedConnection')}
        />
      ) : (
        <Button variant="secondary" label={t('common.loadOlder')} onPress={loadMore} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
