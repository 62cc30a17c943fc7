import {
  appConfigSchema,
  isOlderVersion,
  setAppConfigContract,
  type AppConfig,
} from '@sampan/domain/app-version/appConfig';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useConfirm } from '../../components/ConfirmProvider';
import { LoadingView, StateView } from '../../components/StateView';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../navigation/routeTypes';
import { getInstalledVersion } from '../../services/device/installedVersion';
import { useUpdateChecker } from '../../store/app-version/hooks';
import { useSession } from '../../store/session/hooks';
import { useRemoteValue } from '../../store/useRemoteValue';
import { FormTextField } from '../shared/formFields';
import { FormScreen } from '../shared/FormScreen';
import { useDraftForm } from '../shared/useDraftForm';

const VERSION_FIELDS = ['minVersion', 'latestVersion'] as const;
const STORE_URL_FIELDS = ['iosStoreUrl', 'androidStoreUrl'] as const;

function AppVersionForm({ savedConfig }: { savedConfig: AppConfig }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const checker = useUpdateChecker();
  const { callFunction } = useSession();
  const installed = getInstalledVersion();
  const { form, isDraftRestored, clearDraft } = useDraftForm<
    z.input<typeof appConfigSchema>,
    AppConfig
  >({ draftKey: 'appConfig', schema: appConfigSchema, initialValues: savedConfig });

  const confirmLockout = (minimum: string) =>
    confirm({
      title: t('appVersion.lockoutTitle', { minimum }),
      message: isOlderVersion(installed, minimum)
        ? t('appVersion.ownLockoutMessage', { installed })
        : t('appVersion.lockoutMessage'),
      confirmLabel: t('appVersion.lockoutConfirm'),
      isDestructive: true,
    });

  const saveConfig = async (config: AppConfig) => {
    const isMinimumRaised = isOlderVersion(savedConfig.minVersion, config.minVersion);
    if (isMinimumRaised && !(await confirmLockout(config.minVersion))) return;
    await callFunction(setAppConfigContract, config);
    clearDraft();
    showToast(t('common.saved'));
    if (navigation.isFocused()) navigation.goBack();
    await checker.applyConfig(config);
  };

  return (
    <FormScreen form={form} onSubmit={saveConfig} isDraftRestored={isDraftRestored}>
      <Callout message={t('appVersion.installed', { installed })} />
      {VERSION_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`appVersion.fields.${name}`)}
          hint={t(`appVersion.hints.${name}`)}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      ))}
      {STORE_URL_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`appVersion.fields.${name}`)}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </FormScreen>
  );
}

export function AppVersionScreen() {
  const { t } = useTranslation();
  const checker = useUpdateChecker();
  const { status, value, reload } = useRemoteValue(
    useCallback(() => checker.refreshConfig(), [checker]),
  );

  if (value) return <AppVersionForm savedConfig={value} />;
  if (status === 'loading') return <LoadingView />;
  if (status === 'offline') {
    return <StateView icon="cloud-offline-outline" title={t('errors.needsConnection')} />;
  }
  return (
    <StateView icon="warning-outline" title={t('errors.unexpected')}>
      <Button label={t('common.retry')} onPress={reload} />
    </StateView>
  );
}
