import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useSession } from '../../store/session/hooks';

/** Shows one toast for a rejected edit together with the edits that depended on it. */
export function RejectionToasts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncStore } = useSession();

  useEffect(
    () =>
      syncStore.subscribe(({ lastRejectedEntries: entries }, previousState) => {
        const reason = entries[0]?.notSavedReason;
        if (!reason || entries === previousState.lastRejectedEntries) return;
        const message = t('sync.rejectedToast', {
          summary: t('sync.notSavedCount', { count: entries.length }),
          reason: t(`errors.reasons.${reason}`),
        });
        showToast(message, {
          tone: 'danger',
          actions: [{ label: t('sync.view'), onPress: () => navigation.navigate('Sync') }],
        });
      }),
    [syncStore, navigation, t],
  );
  return null;
}
