import type { Staff } from '@sampan/domain/staff/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, FieldButton, type FieldProps } from '../../components/Field';
import { DropdownChip } from '../../components/FilterBar';
import { OptionSheet } from '../../components/OptionSheet';
import { searchStaff, useStaffList, useStaffNameLookup } from '../../store/staff';

function searchStaffOptions(staff: readonly Staff[], query: string) {
  return searchStaff(staff, query).map(({ id, displayName, email }) => ({
    value: id,
    label: displayName,
    detail: email,
  }));
}

interface StaffFieldProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
  /** Narrows the active staff who are offered. */
  isOffered?: (staffId: string) => boolean;
  offersDisabledStaff?: boolean;
  disabled?: boolean;
}

function StaffSheetField(
  props: Omit<StaffFieldProps<string[]>, 'onChange'> & {
    isMultiple?: boolean;
    onSelect: (staffId: string) => void;
  },
) {
  const { value, onSelect, isMultiple, isOffered, offersDisabledStaff, disabled, ...fieldProps } =
    props;
  const { t } = useTranslation();
  const getStaffName = useStaffNameLookup();
  const [isOpen, setIsOpen] = useState(false);
  // A disabled person who is already selected stays listed, so that they can be removed.
  const staff = useStaffList().filter(
    ({ id, active }) =>
      value.includes(id) || ((active || offersDisabledStaff) && (isOffered?.(id) ?? true)),
  );

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={props.label}
        text={value.map(getStaffName).join(t('common.listSeparator')) || t('common.none')}
        isPlaceholder={value.length === 0}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={(query) => searchStaffOptions(staff, query)}
          selectedValues={value}
          isMultiple={isMultiple}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function StaffField({ value, onChange, ...props }: StaffFieldProps<string>) {
  return <StaffSheetField {...props} value={value ? [value] : []} onSelect={onChange} />;
}

export function StaffListField({ value, onChange, ...props }: StaffFieldProps<string[]>) {
  const toggleStaff = (staffId: string) =>
    onChange(value.includes(staffId) ? value.filter((id) => id !== staffId) : [...value, staffId]);
  return <StaffSheetField {...props} isMultiple value={value} onSelect={toggleStaff} />;
}

/** Lists disabled staff too, because their records remain. */
export function StaffFilterChip({ label, value, onChange }: StaffFieldProps<string | null>) {
  const { t } = useTranslation();
  const staff = useStaffList();
  const getStaffName = useStaffNameLookup();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownChip
        label={label}
        valueLabel={value === null ? undefined : getStaffName(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | null>
          title={label}
          options={(query) => [
            ...(query ? [] : [{ value: null, label: t('common.any') }]),
            ...searchStaffOptions(staff, query),
          ]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
