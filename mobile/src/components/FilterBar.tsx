import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Chip, chipRowStyle } from './Chip';
import { layoutStyles, Row } from './Layout';
import type { Option } from './options';
import { OptionSheet } from './OptionSheet';

type FilterBarProps = PropsWithChildren<{
  resultSummary: string;
  /** Undefined while no filter is active. */
  onClear?: () => void;
  /** Buttons that act on the listed records. */
  actions?: ReactNode;
}>;

export function FilterBar({ resultSummary, onClear, actions, children }: FilterBarProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={chipRowStyle}>{children}</View>
      <Row gap="none" style={styles.summary}>
        <AppText aria-live="polite" variant="caption" tone="muted" style={layoutStyles.fill}>
          {resultSummary}
        </AppText>
        {onClear && <Button variant="text" label={t('common.clear')} onPress={onClear} />}
        {actions}
      </Row>
    </View>
  );
}

interface DropdownChipProps {
  label: string;
  /** Undefined while the filter is inactive. */
  valueLabel: string | undefined;
  onPress: () => void;
}

export function DropdownChip({ label, valueLabel, onPress }: DropdownChipProps) {
  const { t } = useTranslation();
  return (
    <Chip
      label={valueLabel ? t('common.labelledValue', { label, value: valueLabel }) : label}
      isSelected={valueLabel !== undefined}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <DropdownChip label={label} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: t('common.any') }, ...options]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // It overlaps the blank margin of the chips' touch targets.
  summary: { minHeight: 34, marginTop: -spacing.xs },
});
