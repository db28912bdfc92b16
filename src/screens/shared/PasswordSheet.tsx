import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { useProfile } from '../../hooks/session/useProfiles';
import { usePasswordCheck } from '../../hooks/session/useUnlock';
import { PasswordPrompt } from './PasswordPrompt';

interface PasswordSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  /** Runs once the password is verified. The sheet shows a rejection; the caller closes it. */
  onVerified: (password: string) => void | Promise<unknown>;
  children?: ReactNode;
}

/** Asks for the open profile's password. */
export function PasswordSheet({
  message,
  confirmLabel,
  onVerified,
  children,
  ...sheetProps
}: PasswordSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {message ? <AppText color="textMuted">{message}</AppText> : null}
      {children}
      <PasswordCheck confirmLabel={confirmLabel} onVerified={onVerified} />
    </BottomSheet>
  );
}

/** It unmounts with the sheet, and the typed password with it. */
function PasswordCheck({
  confirmLabel,
  onVerified,
}: Pick<PasswordSheetProps, 'confirmLabel' | 'onVerified'>): ReactElement {
  const { id } = useProfile();
  const check = usePasswordCheck(id, onVerified);
  return <PasswordPrompt autoFocus profileId={id} action={check} submitLabel={confirmLabel} />;
}
