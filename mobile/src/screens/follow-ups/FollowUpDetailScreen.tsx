import {
  canCorrectFollowUp,
  canDeleteFollowUp,
  canUpdateProgress,
} from '@sampan/domain/follow-ups/policy';
import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, cardStyles, DividedCard, Section } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ScrollScreen } from '../../components/ScrollScreen';
import { showToast } from '../../components/Toast';
import { useDateFormatter } from '../../config/dateFormat';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { useRecord } from '../../store/records';
import { useSession } from '../../store/session/hooks';
import { useStaffNameLookup } from '../../store/staff';
import { CustomerLink } from '../shared/CustomerLink';
import { DeleteButton } from '../shared/DeleteButton';
import { LastChangedText, StageBadge, UnsentEditBadge } from '../shared/recordMarks';
import { MissingRecordView } from '../shared/recordStates';
import { InsetNote, MethodLabel, NextActionStrip } from './followUpParts';
import { NextActionModal } from './NextActionModal';
import { UpdateProgressModal } from './UpdateProgressModal';

function StageHistory({ history }: Pick<FollowUp, 'history'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const getStaffName = useStaffNameLookup();
  return (
    <Section title={t('followUps.history')}>
      <DividedCard>
        {[...history].reverse().map(({ stage, at, by }, index) => (
          <Row key={index} testID="history-entry" style={cardStyles.dividedItem}>
            <Column fill gap="none">
              <AppText variant="label">{getStaffName(by)}</AppText>
              <AppText variant="caption" tone="muted">
                {formatDateTime(at)}
              </AppText>
            </Column>
            <StageBadge stage={stage} />
          </Row>
        ))}
      </DividedCard>
    </Section>
  );
}

export function FollowUpDetailScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine, actor } = useSession();
  const { formatDateTime } = useDateFormatter();
  const getStaffName = useStaffNameLookup();
  const { followUpId } = useRouteParams<'FollowUpDetail'>();
  const followUp = useRecord('followUps', followUpId);
  const customer = useRecord('customers', followUp?.customerId);
  const [openModal, setOpenModal] = useState<'progress' | 'nextAction' | null>(null);
  if (!followUp || !customer) return <MissingRecordView collection="followUps" id={followUpId} />;

  const closeModal = () => setOpenModal(null);
  const deleteFollowUp = async () => {
    await engine.submitEdit({ kind: 'followUp.delete', recordId: followUpId }, customer.name);
    showToast(t('followUps.deleted'));
    navigation.goBack();
  };

  return (
    <ScrollScreen>
      <CustomerLink customer={customer} />
      <Card>
        <Row wrap>
          <MethodLabel followUp={followUp} />
          <StageBadge stage={followUp.stage} />
          <UnsentEditBadge collection="followUps" id={followUpId} />
        </Row>
        <AppText variant="caption" tone="muted">
          {getStaffName(followUp.staffId)} · {formatDateTime(followUp.occurredAt)}
        </AppText>
        {followUp.note !== '' && <InsetNote note={followUp.note} />}
        {followUp.nextActionAt !== null && <NextActionStrip nextActionAt={followUp.nextActionAt} />}
      </Card>
      <Column gap="sm">
        {canUpdateProgress(actor, followUp) ? (
          <Button
            icon="trending-up"
            label={t('followUps.updateProgress')}
            onPress={() => setOpenModal('progress')}
          />
        ) : (
          <Callout icon="lock-closed-outline" message={t('followUps.finalStageNote')} />
        )}
        <Row wrap>
          <Button
            fill
            variant="secondary"
            icon="alarm-outline"
            label={t('followUps.changeNextAction')}
            onPress={() => setOpenModal('nextAction')}
          />
          {canCorrectFollowUp(actor, followUp) && (
            <Button
              fill
              variant="secondary"
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('FollowUpEdit', { followUpId })}
            />
          )}
        </Row>
      </Column>
      <StageHistory history={followUp.history} />
      <LastChangedText record={followUp} />
      {canDeleteFollowUp(actor, followUp) && (
        <DeleteButton
          title={t('followUps.deleteTitle')}
          message={t('followUps.deleteMessage')}
          onDelete={deleteFollowUp}
        />
      )}
      {openModal === 'progress' && (
        <UpdateProgressModal followUp={followUp} customer={customer} onClose={closeModal} />
      )}
      {openModal === 'nextAction' && (
        <NextActionModal
          followUpId={followUpId}
          customerName={customer.name}
          nextActionAt={followUp.nextActionAt}
          onClose={closeModal}
        />
      )}
    </ScrollScreen>
  );
}
