import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { type SheetProps, BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller closes it, so that it can show progress or `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {message ? (
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
      {error ? <Banner tone="error" message={error} /> : null}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
});
