import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { Sheet, SheetBody } from '../../components/Sheet';
import { useSession } from '../../store/session/hooks';
import { useAction } from '../shared/useAction';
import { NextActionField } from './FollowUpFormFields';

interface NextActionModalProps {
  followUpId: string;
  customerName: string;
  nextActionAt: number | null;
  onClose: () => void;
}

export function NextActionModal({
  followUpId,
  customerName,
  onClose,
  ...props
}: NextActionModalProps) {
  const { t } = useTranslation();
  const { engine } = useSession();
  const [nextActionAt, setNextActionAt] = useState(props.nextActionAt);
  const save = useAction(
    async () => {
      if (nextActionAt !== props.nextActionAt) {
        await engine.submitEdit(
          { kind: 'followUp.update', recordId: followUpId, changes: { nextActionAt } },
          customerName,
        );
      }
      onClose();
    },
    { showsErrorInline: true },
  );

  return (
    <Sheet title={t('followUps.changeNextAction')} subtitle={customerName} onClose={onClose}>
      <SheetBody footer={<Button label={t('common.save')} onPress={save.run} />}>
        <NextActionField value={nextActionAt} onChange={setNextActionAt} />
        <ErrorCallout message={save.errorMessage} />
      </SheetBody>
    </Sheet>
  );
}
