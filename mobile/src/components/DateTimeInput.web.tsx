import { useEffect, useRef, type CSSProperties } from 'react';

import { colors, MIN_TOUCH_SIZE, radii, spacing, tones } from '../config/theme';
import type { DateTimeInputProps } from './dateTimeInputProps';

const DATE_LIMITS = { min: '1971-01-01', max: '2199-12-31' };

/** Uncontrolled, because a date passes through invalid values while it is being typed. */
export function DateTimeInput({ label, mode, value, onChange, disabled }: DateTimeInputProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  useEffect(() => {
    const input = inputRef.current;
    if (input && input.value !== value) input.value = value ?? '';
  }, [value]);

  return (
    <input
      ref={inputRef}
      aria-label={label}
      type={mode}
      disabled={disabled}
      {...(mode === 'date' && DATE_LIMITS)}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(target.value);
      }}
      onBlur={({ target }) => {
        target.value = value ?? '';
      }}
      style={{ ...inputStyle, opacity: disabled ? 0.5 : 1 }}
    />
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: MIN_TOUCH_SIZE + 2,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.control,
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
  color: tones.primary,
  colorScheme: 'dark',
  background: colors.inset,
};
