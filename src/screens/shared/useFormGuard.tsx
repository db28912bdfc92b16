import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { useFormResume } from './useFormResume';

interface FormGuard {
  /** Render it anywhere in the screen. */
  guardSheet: ReactElement;
  /** Leaves without asking, after a save or a deletion: back, or as `navigate` does. */
  leave(navigate?: () => void): void;
}

/**
 * Asks before a changed form is left, by its close button, a swipe or Android's back button, and
 * restores its values after an automatic lock, unless it `hasPassword`.
 */
export function useFormGuard<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { hasPassword = false }: { hasPassword?: boolean } = {},
): FormGuard {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  useFormResume('screen', form, isDirty && !hasPassword);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    guardSheet: (
      <DiscardChangesSheet
        isVisible={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onConfirm={discardChanges}
      />
    ),
    leave(navigate = navigation.goBack) {
      isLeaving.current = true;
      navigate();
    },
  };
}
