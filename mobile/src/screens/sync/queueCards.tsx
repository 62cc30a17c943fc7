import { setStringAsync } from 'expo-clipboard';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { Column, Row } from '../../components/Layout';
import { showToast } from '../../components/Toast';
import { useDateFormatter } from '../../config/dateFormat';
import type { CorruptEntry, QueueEntry } from '../../services/sync/EditQueue';
import { useSession, useSyncState } from '../../store/session/hooks';
import { InsetNote } from '../follow-ups/followUpParts';
import { StageBadge } from '../shared/recordMarks';
import { useAction } from '../shared/useAction';
import { getTypedText, summarizeEdit } from './describeEdit';

function NotSavedActions({ id, text, children }: PropsWithChildren<CorruptEntry>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { engine } = useSession();
  const copy = useAction(async () => {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
    showToast(t('common.copied'));
  });
  const dismissal = useAction(async () => {
    const isConfirmed =
      text === '' ||
      (await confirm({
        title: t('sync.dismissTitle'),
        message: t('sync.dismissMessage'),
        confirmLabel: t('common.dismiss'),
        isDestructive: true,
      }));
    if (isConfirmed) await engine.dismissEdit(id);
  });

  return (
    <Row wrap>
      {text !== '' && (
        <Button fill variant="secondary" label={t('sync.copyText')} onPress={copy.run} />
      )}
      {children}
      <Button fill variant="dangerTint" label={t('common.dismiss')} onPress={dismissal.run} />
    </Row>
  );
}

export const QueueEntryCard = memo(function QueueEntryCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { formatDateTime } = useDateFormatter();
  const { edit, notSavedReason } = entry;
  const isStuck = useSyncState(({ stuckEditId }) => stuckEditId === edit.id);
  const setAside = useAction(() => engine.setEditAside(edit.id));
  const retry = useAction(() => engine.retryEdit(entry));
  const text = getTypedText(edit.payload);

  return (
    <Card testID={notSavedReason ? 'not-saved-edit' : 'waiting-edit'}>
      <Row>
        <Column fill gap="none">
          <AppText variant="strong">{summarizeEdit(t, entry)}</AppText>
          <AppText variant="caption" tone="muted">
            {formatDateTime(edit.createdAt)}
          </AppText>
        </Column>
        {'stage' in edit.payload && <StageBadge stage={edit.payload.stage} />}
      </Row>
      {text !== '' && <InsetNote note={text} numberOfLines={notSavedReason ? undefined : 3} />}
      {isStuck && (
        <>
          <Callout tone="warning" message={t('sync.stuck')} />
          <Button variant="secondary" label={t('sync.setAside')} onPress={setAside.run} />
        </>
      )}
      {notSavedReason && (
        <>
          <Callout tone="warning" message={t(`errors.reasons.${notSavedReason}`)} />
          <NotSavedActions id={edit.id} text={text}>
            <Button fill variant="secondary" label={t('common.retry')} onPress={retry.run} />
          </NotSavedActions>
        </>
      )}
    </Card>
  );
});

export function CorruptEntryCard({ entry }: { entry: CorruptEntry }) {
  const { t } = useTranslation();
  return (
    <Card testID="not-saved-edit">
      <AppText variant="strong">{t('sync.corruptEdit')}</AppText>
      <InsetNote note={entry.text} />
      <NotSavedActions {...entry} />
    </Card>
  );
}
