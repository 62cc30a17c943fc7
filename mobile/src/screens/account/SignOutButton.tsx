import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { useSessionController, useSyncState } from '../../store/session/hooks';
import { useAction } from '../shared/useAction';

/** Asks first when edits are waiting to be sent. */
export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const controller = useSessionController();
  const unsentCount = useSyncState(({ pendingEntries }) => pendingEntries.length);

  return useAction(async () => {
    const isConfirmed =
      unsentCount === 0 ||
      (await confirm({
        title: t('account.unsentEditsTitle', { count: unsentCount }),
        message: t('account.unsentEditsMessage'),
        confirmLabel: t('account.signOut'),
        isDestructive: true,
      }));
    if (isConfirmed) await controller.signOut();
  });
}

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      variant="dangerTint"
      icon="log-out-outline"
      label={t('account.signOut')}
      isBusy={signOut.isBusy}
      onPress={signOut.run}
    />
  );
}
