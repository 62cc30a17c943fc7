import { LEVELS } from '@sampan/domain/customers/schema';
import { pickChangedFields } from '@sampan/domain/edits/pickChangedFields';
import { coldDayCountSchema } from '@sampan/domain/today/edits';
import type { ColdAfterDays } from '@sampan/domain/today/firmSettings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppText } from '../../components/AppText';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useSession } from '../../store/session/hooks';
import { useColdAfterDays } from '../../store/today';
import { FormTextField } from '../shared/formFields';
import { FormScreen } from '../shared/FormScreen';
import { useDraftForm } from '../shared/useDraftForm';

const dayCountSchema = z.string().normalize('NFKC').transform(Number).pipe(coldDayCountSchema);
const coldRulesFormSchema = z.object({
  A: dayCountSchema,
  B: dayCountSchema,
  C: dayCountSchema,
  D: dayCountSchema,
});

export function ColdRulesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine } = useSession();
  const [initialDays] = useState(useColdAfterDays());
  const { A, B, C, D } = initialDays;
  const { form, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: 'coldRules',
    schema: coldRulesFormSchema,
    initialValues: { A: String(A), B: String(B), C: String(C), D: String(D) },
  });

  const saveRules = async (days: ColdAfterDays) => {
    await engine.submitEdit(
      { kind: 'firmSettings.update', coldAfterDays: pickChangedFields(initialDays, days) },
      '',
    );
    clearDraft();
    showToast(t('common.saved'));
    navigation.goBack();
  };

  return (
    <FormScreen form={form} onSubmit={saveRules} isDraftRestored={isDraftRestored}>
      <AppText tone="secondary">{t('today.coldRulesHint')}</AppText>
      {LEVELS.map((level) => (
        <FormTextField
          key={level}
          control={form.control}
          name={level}
          label={t('today.coldDays', { level })}
          inputMode="numeric"
        />
      ))}
    </FormScreen>
  );
}
