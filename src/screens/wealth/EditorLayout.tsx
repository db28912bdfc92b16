import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { ErrorBanner } from '../shared/ErrorBanner';

interface EditorLayoutProps {
  title: string;
  hero?: ReactNode;
  saveAction: { isPending: boolean; errorMessage: string | undefined };
  onSave: () => void;
  deleteLabel: string;
  /** Undefined for a new loan or asset. */
  onDelete: (() => void) | undefined;
  children: ReactNode;
}

export function EditorLayout({
  saveAction,
  onSave,
  deleteLabel,
  onDelete,
  ...layoutProps
}: EditorLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreenLayout
      {...layoutProps}
      backIcon="close"
      onBack={navigation.goBack}
      action={
        onDelete && (
          <IconButton
            variant="header"
            icon="trash-outline"
            accessibilityLabel={deleteLabel}
            onPress={onDelete}
          />
        )
      }
      footer={
        <>
          <ErrorBanner message={saveAction.errorMessage} />
          <Button label={t('common.save')} isLoading={saveAction.isPending} onPress={onSave} />
        </>
      }
    />
  );
}
