import type { PropsWithChildren } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { ReasonMessages } from './describeError';
import { useAction } from './useAction';

type FormScreenProps<Input extends FieldValues, Output> = PropsWithChildren<{
  form: UseFormReturn<Input, unknown, Output>;
  /** A failure is shown above the button, and the form stays open. */
  onSubmit: (values: Output) => Promise<void>;
  submitLabel?: string;
  isDraftRestored?: boolean;
  reasonMessages?: ReasonMessages;
}>;

export function FormScreen<Input extends FieldValues, Output>(
  props: FormScreenProps<Input, Output>,
) {
  const { form, onSubmit, submitLabel, isDraftRestored, reasonMessages, children } = props;
  const { t } = useTranslation();
  const submit = useAction(() => form.handleSubmit((values) => onSubmit(values))(), {
    reasonMessages,
    showsErrorInline: true,
  });
  // `form.formState` would render every field again.
  const { errors } = useFormState({ control: form.control });
  // The invalid field may be scrolled out of view.
  const hasInvalidField = Object.keys(errors).length > 0;
  const errorMessage = hasInvalidField ? t('errors.invalidFields') : submit.errorMessage;

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorCallout message={errorMessage} />
          <Button
            label={submitLabel ?? t('common.save')}
            isBusy={submit.isBusy}
            onPress={submit.run}
          />
        </>
      }
    >
      {isDraftRestored && <Callout message={t('common.draftRestored')} />}
      {children}
    </ScrollScreen>
  );
}
