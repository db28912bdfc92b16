import type { ReactElement } from 'react';
import { Button } from './Button';
import { type IllustrationName, EmptyIllustration } from './EmptyIllustration';
import type { IconName } from './Icon';
import { StateCard } from './StateCard';

interface EmptyStateAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: IllustrationName;
  /** The badge on the illustration. */
  icon?: IconName;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

export function EmptyState({
  title,
  message,
  illustration = 'chart',
  icon = 'add',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <StateCard
      picture={<EmptyIllustration name={illustration} icon={icon} />}
      title={title}
      message={message}
    >
      {(action ?? secondaryAction) && (
        <>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </>
      )}
    </StateCard>
  );
}
