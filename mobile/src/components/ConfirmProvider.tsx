import type { TFunction } from 'i18next';
import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;
type OpenConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmDialog({
  onAnswer,
  ...confirmation
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }) {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
  } = confirmation;
  return (
    <Dialog title={title} message={message} onClose={() => onAnswer(false)}>
      <Button fill variant="secondary" label={cancelLabel} onPress={() => onAnswer(false)} />
      <Button
        fill
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
    </Dialog>
  );
}

/** Each sheet has its own provider, because iOS presents a second modal only from inside the first. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<OpenConfirmation | null>(null);
  const confirm = useCallback<Confirm>(
    (confirmation) => new Promise((resolve) => setRequest({ ...confirmation, resolve })),
    [],
  );
  const closeWith = (isConfirmed: boolean) => {
    setRequest(null);
    request?.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request} onAnswer={closeWith} />}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}

export function getDiscardConfirmation(t: TFunction): Confirmation {
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  };
}
