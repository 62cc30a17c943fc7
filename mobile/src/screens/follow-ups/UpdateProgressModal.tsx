import type { Customer } from '@sampan/domain/customers/schema';
import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import { getStageChoiceTime, STAGES, type Stage } from '@sampan/domain/follow-ups/stages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorCallout } from '../../components/Callout';
import { OptionRow } from '../../components/OptionSheet';
import { Sheet, SheetBody } from '../../components/Sheet';
import { useSession } from '../../store/session/hooks';
import { useAction } from '../shared/useAction';
import { useStageConfirmation } from './useStageConfirmation';

interface UpdateProgressProps {
  followUp: FollowUp;
  customer: Customer;
  onClose: () => void;
}

function StageOptions({ followUp, customer, onClose }: UpdateProgressProps) {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { confirmClosing } = useStageConfirmation();
  const update = useAction(
    async (stage: Stage) => {
      if (stage === followUp.stage) return onClose();
      if (!(await confirmClosing(stage))) return;
      const stageChosenAt = getStageChoiceTime(customer, Date.now());
      await engine.submitEdit(
        { kind: 'followUp.updateProgress', recordId: followUp.id, stage, stageChosenAt },
        customer.name,
      );
      onClose();
    },
    { showsErrorInline: true },
  );

  return (
    <SheetBody>
      <View>
        {STAGES.map((stage) => (
          <OptionRow
            key={stage}
            option={{ value: stage, label: t(`followUps.stages.${stage}`) }}
            isSelected={stage === followUp.stage}
            onPress={() => update.run(stage)}
          />
        ))}
      </View>
      <ErrorCallout message={update.errorMessage} />
    </SheetBody>
  );
}

export function UpdateProgressModal(props: UpdateProgressProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('followUps.updateProgress')}
      subtitle={props.customer.name}
      onClose={props.onClose}
    >
      <StageOptions {...props} />
    </Sheet>
  );
}
