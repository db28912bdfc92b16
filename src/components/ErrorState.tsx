import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { StateCard } from './StateCard';
import { ToneIcon } from './ToneIcon';
import { useIosAnnouncement } from './useIosAnnouncement';

interface ErrorStateProps {
  title?: string;
  message?: string;
  icon?: IconName;
  onRetry?: () => void;
  retryLabel?: string;
  retryIcon?: IconName;
}

export function ErrorState({
  title,
  message,
  icon = 'alert-circle',
  onRetry,
  retryLabel,
  retryIcon = 'refresh',
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const shownTitle = title ?? t('components.errorTitle');
  useIosAnnouncement(shownTitle);
  return (
    <View role="alert" aria-live="polite">
      <StateCard
        picture={<ToneIcon icon={icon} tone="error" size={80} />}
        title={shownTitle}
        message={message ?? t('components.errorMessage')}
      >
        {onRetry && (
          <Button label={retryLabel ?? t('common.retry')} icon={retryIcon} onPress={onRetry} />
        )}
      </StateCard>
    </View>
  );
}
