import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { hasErrorCode } from '../../domain/errors';
import { useLockoutSeconds } from '../../hooks/session/useUnlock';
import type { Action } from '../../hooks/useAction';
import { LockoutBanner } from './LockoutBanner';

interface PasswordPromptProps {
  profileId: string;
  /** Takes the password. It is created with `hasInlineError`. */
  action: Action<string, unknown>;
  label?: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  isSubmitDisabled?: boolean;
  autoFocus?: boolean;
}

/** The field and the button of any request for a profile's password, with the lockout. */
export function PasswordPrompt({
  profileId,
  action,
  label,
  submitLabel,
  submitVariant,
  isSubmitDisabled = false,
  autoFocus,
}: PasswordPromptProps): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const lockoutSeconds = useLockoutSeconds(profileId);
  const isLockedOut = lockoutSeconds > 0;
  const canSubmit = !isLockedOut && !isSubmitDisabled && password !== '';

  function submitPassword(): void {
    if (canSubmit) action.run(password);
  }

  return (
    <>
      {isLockedOut && <LockoutBanner remainingSeconds={lockoutSeconds} />}
      <TextField
        isPassword
        label={label ?? t('profiles.password')}
        value={password}
        onChangeText={setPassword}
        error={hasErrorCode(action.error, 'passwordLockedOut') ? undefined : action.errorMessage}
        isDisabled={isLockedOut}
        autoFocus={autoFocus}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitPassword}
      />
      <Button
        label={isLockedOut ? t('profiles.lockout.retry', { seconds: lockoutSeconds }) : submitLabel}
        icon={isLockedOut ? 'time-outline' : undefined}
        variant={submitVariant}
        isDisabled={!canSubmit}
        isLoading={action.isPending}
        onPress={submitPassword}
      />
    </>
  );
}
