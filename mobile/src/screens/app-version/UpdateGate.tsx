import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Cover } from '../../components/Cover';
import { Dialog } from '../../components/Dialog';
import { Column } from '../../components/Layout';
import { ModalsHiddenContext } from '../../components/ModalFrame';
import { getUpdateAction } from '../../services/device/appUpdate';
import { getInstalledVersion } from '../../services/device/installedVersion';
import { subscribeToReconnectSignals } from '../../services/device/reconnectSignals';
import { useUpdateChecker } from '../../store/app-version/hooks';
import { useSessionController } from '../../store/session/hooks';
import { BrandedScreen } from '../account/BrandedScreen';
import { useAction } from '../shared/useAction';

function useUpdate() {
  const { t } = useTranslation();
  const config = useStore(useUpdateChecker().store, (state) => state.config);
  const updateAction = getUpdateAction(config);
  const { run, errorMessage } = useAction(async () => updateAction?.(), { showsErrorInline: true });
  return {
    versions: { installed: getInstalledVersion(), latest: config.latestVersion },
    startUpdate: updateAction && run,
    problem: updateAction ? errorMessage : t('appVersion.noStoreLink'),
  };
}

// Not a native modal, which iOS refuses to present while another one is open.
function UpdateRequiredDialog() {
  const { t } = useTranslation();
  const checker = useUpdateChecker();
  const { versions, startUpdate, problem } = useUpdate();
  const recheck = useAction(() => checker.refreshConfig(), { showsErrorInline: true });
  const errorMessage = recheck.errorMessage ?? problem;
  const title = t('appVersion.requiredTitle');

  return (
    <Column fill role="dialog" aria-modal aria-label={title}>
      <BrandedScreen title={title} message={t('appVersion.requiredMessage', versions)}>
        {errorMessage !== undefined && <Callout tone="warning" message={errorMessage} />}
        {startUpdate && <Button label={t('appVersion.update')} onPress={startUpdate} />}
        <Button
          variant="text"
          label={t('appVersion.checkAgain')}
          isBusy={recheck.isBusy}
          onPress={recheck.run}
        />
      </BrandedScreen>
    </Column>
  );
}

function UpdateAvailableDialog() {
  const { t } = useTranslation();
  const checker = useUpdateChecker();
  const { versions, startUpdate, problem } = useUpdate();
  const dismiss = () => checker.dismissPrompt();
  const paragraphs = [t('appVersion.availableMessage', versions), problem];

  return (
    <Dialog
      title={t('appVersion.availableTitle')}
      message={paragraphs.filter(Boolean).join('\n\n')}
      onClose={dismiss}
    >
      <Button fill variant="secondary" label={t('common.notNow')} onPress={dismiss} />
      {startUpdate && <Button fill label={t('appVersion.update')} onPress={startUpdate} />}
    </Dialog>
  );
}

/** Checks the version at launch, at sign-in and on return. Queued edits are sent regardless. */
export function UpdateGate({ children }: PropsWithChildren) {
  const checker = useUpdateChecker();
  const prompt = useStore(checker.store, (state) => state.prompt);
  const isSignedOut = useStore(
    useSessionController().store,
    ({ status }) => status === 'signedOut',
  );

  useEffect(() => {
    const checkForUpdate = () => void checker.checkForUpdate();
    checkForUpdate();
    return subscribeToReconnectSignals(checkForUpdate);
  }, [checker, isSignedOut]);

  return (
    <Cover isCovering={prompt === 'blocking'} content={<UpdateRequiredDialog />}>
      {children}
      <ModalsHiddenContext value={false}>
        {prompt === 'dismissible' && <UpdateAvailableDialog />}
      </ModalsHiddenContext>
    </Cover>
  );
}
