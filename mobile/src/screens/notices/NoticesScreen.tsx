import { MAX_NOTICES_PER_EDIT } from '@sampan/domain/notices/edits';
import { getNoticeGroup, type NoticeGroup } from '@sampan/domain/notices/groups';
import { formatNotice } from '@sampan/domain/notices/noticeText';
import type { Notice, NoticeContent } from '@sampan/domain/notices/schema';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { PressableCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { layoutStyles, Row } from '../../components/Layout';
import { getRecordId, RecordList } from '../../components/RecordList';
import { ScreenFooter } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { useDateFormatter } from '../../config/dateFormat';
import { useLocale } from '../../config/i18n';
import { tones } from '../../config/theme';
import { useAppNavigation, type AppNavigation } from '../../navigation/routeTypes';
import { useNotices } from '../../store/notices';
import { useSession } from '../../store/session/hooks';
import { ListEmptyState } from '../shared/recordStates';
import { useAction } from '../shared/useAction';

const GROUP_ICONS: Record<NoticeGroup, IconName> = {
  reminders: 'alarm',
  scheduleChanges: 'calendar',
  customers: 'people',
  dailyDigest: 'sunny',
};

function openSubject(navigation: AppNavigation, content: NoticeContent): void {
  if (content.kind === 'entryCancelled') navigation.popTo('Home', { screen: 'Schedule' });
  else if ('entryId' in content) navigation.navigate('ScheduleEntry', { entryId: content.entryId });
  else if ('customerId' in content)
    navigation.navigate('CustomerDetail', { customerId: content.customerId });
  else if (content.kind === 'dailyDigest') navigation.navigate('Today');
  else navigation.popTo('Home', { screen: 'Customers' });
}

function useMarkAsRead() {
  const { engine } = useSession();
  return useAction(async (notices: readonly Notice[]) => {
    for (let start = 0; start < notices.length; start += MAX_NOTICES_PER_EDIT) {
      const noticeIds = notices.slice(start, start + MAX_NOTICES_PER_EDIT).map(getRecordId);
      await engine.submitEdit({ kind: 'notice.markRead', noticeIds }, '');
    }
  }).run;
}

function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormatter();
  const markAsRead = useMarkAsRead();
  const { title, body } = formatNotice(notice.content, useLocale());
  const isUnread = notice.readAt === null;

  return (
    <PressableCard
      testID="notice"
      style={isUnread && styles.unread}
      onPress={() => {
        if (isUnread) markAsRead([notice]);
        openSubject(navigation, notice.content);
      }}
    >
      <Row>
        <Icon name={GROUP_ICONS[getNoticeGroup(notice.content)]} tone="accent" size={16} />
        <AppText variant="strong" style={layoutStyles.fill}>
          {title}
        </AppText>
        {isUnread && <Badge label={t('notices.unread')} tone="accentOnTint" />}
      </Row>
      <AppText tone="secondary">{body}</AppText>
      <AppText variant="caption" tone="muted">
        {formatDateTime(notice.createdAt)}
      </AppText>
    </PressableCard>
  );
}

export function NoticesScreen() {
  const { t } = useTranslation();
  const { notices, unreadNotices } = useNotices();
  const markAsRead = useMarkAsRead();
  return (
    <>
      <RecordList
        data={notices}
        keyExtractor={getRecordId}
        renderItem={({ item }) => <NoticeCard notice={item} />}
        ListEmptyComponent={
          <ListEmptyState collection="notices" isFiltered={false}>
            <StateView
              icon="notifications-outline"
              title={t('notices.empty')}
              message={t('notices.emptyHint')}
            />
          </ListEmptyState>
        }
      />
      {unreadNotices.length > 0 && (
        <ScreenFooter>
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={t('notices.markAllRead')}
            onPress={() => markAsRead(unreadNotices)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unread: { borderColor: tones.accent },
});
