import { IMPORT_FIELDS, type ImportField } from '@sampan/domain/import/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { cardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { createOptions } from '../../components/options';
import { OptionSheet } from '../../components/OptionSheet';
import { Touchable } from '../../components/Touchable';
import type { ImportDraft } from '../../store/useImportWizard';

interface ColumnRowProps {
  column: ImportDraft['table']['columns'][number];
  field: ImportField | null;
  unmappedLabel: string;
  disabled: boolean;
  onChange: (field: ImportField | null) => void;
}

export function ColumnRow({ column, field, unmappedLabel, disabled, onChange }: ColumnRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = column.header || t('import.unnamedColumn', { number: column.index + 1 });
  const getFieldLabel = (value: ImportField | null) =>
    value ? t(`import.fields.${value}`) : unmappedLabel;

  return (
    <>
      <Touchable
        aria-label={t('common.labelledValue', { label: title, value: getFieldLabel(field) })}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={cardStyles.dividedItem}
      >
        <Row>
          <Column fill gap="none">
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {column.samples.join(' · ')}
            </AppText>
          </Column>
          <View>
            <Badge label={getFieldLabel(field)} tone={field ? 'accentOnTint' : 'muted'} />
          </View>
          <Icon name="chevron-down" tone="muted" size={16} />
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={title}
          options={createOptions([null, ...IMPORT_FIELDS], getFieldLabel)}
          selectedValues={[field]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
