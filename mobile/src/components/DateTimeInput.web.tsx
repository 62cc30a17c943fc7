import { useEffect, useRef, useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../config/theme';
import { fieldStyles, FieldValue } from './Field';
import { useDateTimeDisplay, type DateTimeInputProps } from './useDateTimeDisplay';

const DATE_LIMITS = { min: '1971-01-01', max: '2199-12-31' };

/**
 * Uncontrolled, because a date passes through invalid values while it is being typed. The input is
 * visible only while focused: it follows the browser's locale, in which 01/09 may be 9 January.
 */
export function DateTimeInput({ label, mode, value, onChange, disabled }: DateTimeInputProps) {
  const display = useDateTimeDisplay({ mode, value });
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<HTMLInputElement>(null);
  useEffect(() => {
    const input = inputRef.current;
    if (input && input.value !== value) input.value = value ?? '';
  }, [value]);

  return (
    <View
      aria-disabled={disabled}
      style={[fieldStyles.box, styles.box, disabled && styles.disabled]}
    >
      <View aria-hidden>
        <FieldValue {...display} />
      </View>
      <input
        ref={inputRef}
        aria-label={label}
        type={mode}
        disabled={disabled}
        {...(mode === 'date' && DATE_LIMITS)}
        onChange={({ target }) => {
          if (target.value && target.validity.valid) onChange(target.value);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={({ target }) => {
          target.value = value ?? '';
          setIsFocused(false);
        }}
        style={{ ...inputStyle, opacity: isFocused ? 1 : 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});

const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: `0 ${spacing.md}px`,
  border: 0,
  borderRadius: radii.control,
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
  color: tones.primary,
  background: colors.inset,
};
