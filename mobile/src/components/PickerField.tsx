import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing, tones } from '../config/theme';
import { Button } from './Button';
import { Field, FieldButton, fieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './options';
import { Sheet, SheetBody } from './Sheet';

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string>(props: PickerFieldProps<Value>) {
  const { options, value, onChange, ...fieldProps } = props;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  // On iOS the picker is a 216-point wheel, which belongs in a sheet.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      aria-label={props.label}
      accessibilityLabel={props.label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(selected) => onChange(selected)}
      dropdownIconColor={tones.muted}
      itemStyle={styles.wheelItem}
      style={!isWheel && [fieldStyles.text, styles.dropdown]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps}>
      {isWheel ? (
        <FieldButton
          label={props.label}
          text={options.find((option) => option.value === value)?.label ?? ''}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <View style={[fieldStyles.box, styles.box]}>
          {picker}
          {Platform.OS === 'web' && (
            <View style={styles.chevron}>
              <Icon name="chevron-down" tone="muted" size={18} />
            </View>
          )}
        </View>
      )}
      {isSheetOpen && (
        <Sheet title={props.label} onClose={closeSheet}>
          <SheetBody footer={<Button label={t('common.done')} onPress={closeSheet} />}>
            {picker}
          </SheetBody>
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', paddingHorizontal: Platform.select({ android: spacing.sm }) },
  chevron: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
  dropdown: {
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 0,
    borderRadius: radii.control,
    color: tones.primary,
    backgroundColor: colors.inset,
    ...Platform.select({
      web: {
        appearance: 'none',
        paddingLeft: spacing.md,
        paddingRight: 2 * spacing.lg,
        fontFamily: 'System',
        textOverflow: 'ellipsis',
      },
    }),
  },
  wheelItem: { color: tones.primary },
});
