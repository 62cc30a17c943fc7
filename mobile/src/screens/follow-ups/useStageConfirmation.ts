import { isFinalStage, type Stage } from '@sampan/domain/follow-ups/stages';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmProvider';

/** Each function resolves to true at once when the change needs no confirmation. */
export function useStageConfirmation() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  const confirmClosing = async (stage: Stage) =>
    !isFinalStage(stage) ||
    confirm({
      title: t('followUps.closeTitle', { stage: t(`followUps.stages.${stage}`) }),
      message: t('followUps.closeMessage'),
      confirmLabel: t('followUps.closeConfirm'),
    });

  const confirmNewFollowUpStage = async (customerStage: Stage, stage: Stage) => {
    if (stage === customerStage) return true;
    if (!isFinalStage(customerStage) || isFinalStage(stage)) return confirmClosing(stage);
    return confirm({
      title: t('followUps.newBusinessTitle'),
      message: t('followUps.newBusinessMessage', { stage: t(`followUps.stages.${customerStage}`) }),
      confirmLabel: t('followUps.newBusinessConfirm'),
    });
  };

  return { confirmClosing, confirmNewFollowUpStage };
}
