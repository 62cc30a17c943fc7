import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { useAction } from './useAction';

interface DeleteButtonProps {
  title: string;
  message: string;
  onDelete: () => Promise<void>;
}

/** Calls `onDelete` after a confirmation with `title` and `message`. */
export function DeleteButton({ title, message, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const label = t('common.delete');
  const deletion = useAction(async () => {
    if (await confirm({ title, message, confirmLabel: label, isDestructive: true })) {
      await onDelete();
    }
  });
  return <Button variant="dangerTint" icon="trash-outline" label={label} onPress={deletion.run} />;
}
