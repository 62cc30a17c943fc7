import { hasFields, pickChangedFields } from '@sampan/domain/edits/pickChangedFields';
import type { FollowUp } from '@sampan/domain/follow-ups/schema';

import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { useRecord } from '../../store/records';
import { useSession } from '../../store/session/hooks';
import { FormScreen } from '../shared/FormScreen';
import { MissingRecordView } from '../shared/recordStates';
import { useDraftForm } from '../shared/useDraftForm';
import { useLastDefined } from '../shared/useLastDefined';
import {
  FollowUpFormFields,
  followUpFormSchema,
  type FollowUpFormValues,
} from './FollowUpFormFields';

function FollowUpEditForm({ followUp }: { followUp: FollowUp }) {
  const navigation = useAppNavigation();
  const { engine } = useSession();
  const { id, customerId, method, outcome, note, occurredAt, nextActionAt } = followUp;
  const customerName = useRecord('customers', customerId)?.name ?? '';
  const { form, initialValues, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `followUp/${id}`,
    schema: followUpFormSchema,
    initialValues: { customerId, stage: null, method, outcome, note, occurredAt, nextActionAt },
  });

  const updateFollowUp = async (values: FollowUpFormValues) => {
    const changes = pickChangedFields(initialValues, values);
    if (hasFields(changes)) {
      await engine.submitEdit({ kind: 'followUp.update', recordId: id, changes }, customerName);
    }
    clearDraft();
    navigation.goBack();
  };

  return (
    <FormScreen form={form} onSubmit={updateFollowUp} isDraftRestored={isDraftRestored}>
      <FollowUpFormFields control={form.control} />
    </FormScreen>
  );
}

export function FollowUpEditScreen() {
  const { followUpId } = useRouteParams<'FollowUpEdit'>();
  const followUp = useLastDefined(useRecord('followUps', followUpId));
  if (!followUp) return <MissingRecordView collection="followUps" id={followUpId} />;
  return <FollowUpEditForm followUp={followUp} />;
}
