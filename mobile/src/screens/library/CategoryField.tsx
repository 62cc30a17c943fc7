import type { Category, CategoryKind } from '@sampan/domain/library/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Row } from '../../components/Layout';
import type { Option } from '../../components/options';
import { useCategories } from '../../store/library';
import { CategoryNameModal } from './CategoryNameModal';

export function toCategoryOption({ id, name }: Category): Option<string> {
  return { value: id, label: name };
}

interface CategoryFieldProps {
  kind: CategoryKind;
  value: string;
  onChange: (categoryId: string) => void;
  error: string | undefined;
}

export function CategoryField({ kind, value, onChange, error }: CategoryFieldProps) {
  const { t } = useTranslation();
  const options = useCategories(kind).map(toCategoryOption);
  const [isAdding, setIsAdding] = useState(false);
  const label = t('library.fields.category');

  return (
    <Field label={label} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
      <Row>
        <Button
          variant="text"
          icon="add"
          label={t('library.categories.add')}
          onPress={() => setIsAdding(true)}
        />
      </Row>
      {isAdding && (
        <CategoryNameModal kind={kind} onSaved={onChange} onClose={() => setIsAdding(false)} />
      )}
    </Field>
  );
}
