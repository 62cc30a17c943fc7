import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';

const STEPS = ['file', 'columns', 'preview', 'report'] as const;

/** The state of the request that a step has started. */
export interface RequestStatus {
  isBusy: boolean;
  errorMessage: string | undefined;
}

export function StepHeading({ step, detail }: { step: (typeof STEPS)[number]; detail?: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText variant="label" tone="accent">
        {t('import.stepCount', { number: STEPS.indexOf(step) + 1, total: STEPS.length })}
      </AppText>
      <AppText role="heading" aria-level={2} variant="page">
        {t(`import.steps.${step}`)}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      )}
    </Column>
  );
}
