import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;
type OpenConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Each sheet has its own provider, because iOS presents a second modal only from inside the first. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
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
      {request && (
        <Dialog title={request.title} message={request.message} onClose={() => closeWith(false)}>
          <Button
            fill
            variant="secondary"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => closeWith(false)}
          />
          <Button
            fill
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => closeWith(true)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}
