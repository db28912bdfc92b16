import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useCaptureOnLock, useResumedValue } from '../../hooks/session/useResume';

/**
 * Restores the values of `form` after an automatic lock, if `shouldCapture` was true at the lock.
 * `name` identifies the form within its screen.
 */
export function useFormResume<Values extends FieldValues, Output>(
  name: string,
  { getValues, reset }: UseFormReturn<Values, unknown, Output>,
  shouldCapture: boolean,
): void {
  const resumeKey = `${useRoute().key}/form/${name}`;
  const resumedValues = useResumedValue<Values>(resumeKey);
  useCaptureOnLock(resumeKey, () => (shouldCapture ? getValues() : undefined));
  useEffect(() => {
    if (resumedValues) reset(resumedValues, { keepDefaultValues: true });
  }, [reset, resumedValues]);
}
