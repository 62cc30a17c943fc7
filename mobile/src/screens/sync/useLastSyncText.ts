import { toCalendarDate } from '@sampan/domain/time/hongKongTime';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../components/useToday';
import { useDateFormatter } from '../../config/dateFormat';
import { useSyncState } from '../../store/session/hooks';

export function useLastSyncText(): string {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useDateFormatter();
  const today = useToday();
  const lastSyncAt = useSyncState((state) => state.lastSyncAt);
  if (lastSyncAt === null) return t('sync.neverSynced');

  const format = toCalendarDate(lastSyncAt) === today ? formatTime : formatDateTime;
  return t('sync.lastSync', { time: format(lastSyncAt) });
}
