import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ErrorState } from '../../components/ErrorState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { StateCard } from '../../components/StateCard';
import { StepIndicator } from '../../components/StepIndicator';
import { TextField } from '../../components/TextField';
import { ToneIcon } from '../../components/ToneIcon';
import { hasErrorCode } from '../../domain/errors';
import { useRestoreFlow, type RestoreFlow } from '../../hooks/session/useRestore';
import type { StackScreenProps } from '../../navigation/routes';
import { ErrorBanner } from '../shared/ErrorBanner';
import { RestoreActions } from './RestoreActions';
import { RestoreReview } from './RestoreReview';

const STEPS = ['file', 'password', 'review'] as const;

/** It is a screen of both navigators: with and without an open profile. */
export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const flow = useRestoreFlow();
  const { summary } = flow;
  const step = getStep(flow);
  const labels = STEPS.map((name) => t(`backup.steps.${name}`));
  return (
    <StackScreenLayout
      title={t('backup.restore.title')}
      onBack={navigation.goBack}
      hero={<StepIndicator labels={labels} currentIndex={STEPS.indexOf(step)} />}
      footer={summary && <RestoreActions flow={flow} summary={summary} />}
    >
      {step === 'file' && <FileStep flow={flow} />}
      {step === 'password' && <PasswordStep flow={flow} />}
      {summary && <RestoreReview summary={summary} />}
    </StackScreenLayout>
  );
}

function getStep({ fileName, summary, pickFile }: RestoreFlow): (typeof STEPS)[number] {
  if (summary) return 'review';
  return fileName === null || pickFile.error ? 'file' : 'password';
}

function FileStep({ flow: { pickFile } }: { flow: RestoreFlow }): ReactElement {
  const { t } = useTranslation();
  if (pickFile.errorMessage) {
    return (
      <ErrorState
        title={t('backup.restore.failed')}
        message={pickFile.errorMessage}
        retryLabel={t('backup.restore.chooseAnother')}
        retryIcon="folder-open-outline"
        onRetry={() => pickFile.run()}
      />
    );
  }
  return (
    <>
      <StateCard
        picture={<ToneIcon icon="archive" tone="info" size={80} />}
        title={t('backup.restore.file.title')}
        message={t('backup.restore.file.message')}
      >
        <Button
          icon="folder-open-outline"
          label={t('backup.restore.file.choose')}
          isLoading={pickFile.isPending}
          onPress={() => pickFile.run()}
        />
      </StateCard>
      <Banner
        icon="phone-portrait"
        title={t('backup.restore.newDevice.title')}
        message={t('backup.restore.newDevice.message')}
      />
    </>
  );
}

function PasswordStep({ flow }: { flow: RestoreFlow }): ReactElement {
  const { t } = useTranslation();
  const { fileName, pickFile, openBackup } = flow;
  const [password, setPassword] = useState('');
  const isPasswordWrong = hasErrorCode(openBackup.error, 'backupWrongPassword');

  function submitPassword(): void {
    if (password !== '') openBackup.run(password);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={fileName ?? ''}
          subtitle={t('backup.restore.chooseAnother')}
          leading={<CategoryIcon icon="archive" color="teal" />}
          isDisabled={openBackup.isPending}
          onPress={() => pickFile.run()}
        />
      </ListGroup>
      <Card>
        <TextField
          isPassword
          autoFocus
          label={t('backup.restore.password')}
          hint={t('backup.restore.passwordHint')}
          value={password}
          onChangeText={setPassword}
          error={isPasswordWrong ? openBackup.errorMessage : undefined}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitPassword}
        />
        <ErrorBanner message={isPasswordWrong ? undefined : openBackup.errorMessage} />
        <Button
          label={t('backup.restore.open')}
          isDisabled={password === ''}
          isLoading={openBackup.isPending}
          onPress={submitPassword}
        />
      </Card>
    </>
  );
}
