import { useState } from 'react';

/** Keeps a form and its typed text on screen when a colleague deletes or reassigns its record. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
