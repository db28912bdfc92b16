import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { ErrorBanner } from './ErrorBanner';

interface FormSheetProps extends SheetProps {
  isDirty: boolean;
  /** The action that `onSubmit` runs, created with `hasInlineError`. */
  action: { isPending: boolean; errorMessage: string | undefined };
  submitLabel?: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Closing it with changes asks first. */
export function FormSheet({
  isDirty,
  action,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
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
