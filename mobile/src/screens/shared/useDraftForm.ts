import { zodResolver } from '@hookform/resolvers/zod';
import { hasFields, pickChangedFields } from '@sampan/domain/edits/pickChangedFields';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { getDiscardConfirmation, useConfirm } from '../../components/ConfirmProvider';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useSession } from '../../store/session/hooks';

const draftSchema = z.record(z.string(), z.unknown());

interface DraftFormOptions<Input, Output> {
  /** Identifies the form and its record, such as `customer/${id}`. */
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  /** Read once, when the form opens. */
  initialValues: Input;
  /** Fields whose initial value depends on the time of opening, so a draft always includes them. */
  timeDependentFields?: (keyof Input)[];
}

/** Asks before leaving while a draft is stored under `storageKey`. */
function useDiscardConfirmation(storageKey: string): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { localValues } = useSession();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!localValues.getValue(storageKey, draftSchema)) return;
        event.preventDefault();
        void confirm(getDiscardConfirmation(t)).then((isConfirmed) => {
          if (!isConfirmed) return;
          localValues.setValue(storageKey, undefined);
          navigation.dispatch(event.data.action);
        });
      }),
    [navigation, confirm, localValues, storageKey, t],
  );
}

/** A form whose changed fields are stored as they are typed, so that they survive a restart. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>(
  options: DraftFormOptions<Input, Output>,
) {
  const { localValues } = useSession();
  const storageKey = `draft/${options.draftKey}`;
  const [{ initialValues, timeDependentFields }] = useState(options);
  const [restoredDraft] = useState(() => localValues.getValue(storageKey, draftSchema));
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: { ...initialValues, ...restoredDraft } as DefaultValues<Input>,
  });

  useDiscardConfirmation(storageKey);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const changes = pickChangedFields(initialValues, values);
          if (!hasFields(changes)) return localValues.setValue(storageKey, undefined);
          for (const field of timeDependentFields ?? []) changes[field] = values[field];
          localValues.setValue(storageKey, changes);
        },
      }),
    [form, initialValues, timeDependentFields, localValues, storageKey],
  );

  return {
    form,
    initialValues,
    isDraftRestored: hasFields(
      pickChangedFields(initialValues, { ...initialValues, ...restoredDraft }),
    ),
    /** Call after saving and before navigating away. */
    clearDraft: () => localValues.setValue(storageKey, undefined),
  };
}
