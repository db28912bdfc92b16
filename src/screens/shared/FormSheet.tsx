import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { ErrorBanner } from './ErrorBanner';
import { useFormResume } from './useFormResume';

interface FormSheetProps<Values extends FieldValues, Output> extends SheetProps {
  /** It must hold no password, since its values outlast an automatic lock. */
  form: UseFormReturn<Values, unknown, Output>;
  /** The action that `onSubmit` runs, created with `hasInlineError`. */
  action: { isPending: boolean; errorMessage: string | undefined };
  submitLabel?: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** A short form, opened with `useResumableSheet`. Closing it with changes asks first. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  action,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  useFormResume(sheetProps.title, form, isDirty && sheetProps.isVisible);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges(): void {
    setIsConfirming(false);
    onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
      footer={
        <>
          <ErrorBanner message={action.errorMessage} />
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={action.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      <DiscardChangesSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={discardChanges}
      />
    </BottomSheet>
  );
}
