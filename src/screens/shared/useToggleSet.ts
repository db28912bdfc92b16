import { useCallback, useState } from 'react';

/** A set in state, and the function that adds a value to it or removes it. */
export function useToggleSet<Value>(
  initialValues: readonly Value[],
): [ReadonlySet<Value>, (value: Value) => void] {
  const [values, setValues] = useState(() => new Set(initialValues));
  const toggleValue = useCallback((value: Value) => {
    setValues((currentValues) => {
      const nextValues = new Set(currentValues);
      if (!nextValues.delete(value)) nextValues.add(value);
      return nextValues;
    });
  }, []);
  return [values, toggleValue];
}
