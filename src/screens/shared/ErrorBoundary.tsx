import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { BrandMark } from './BrandMark';

interface ErrorBoundaryProps {
  /** Another way out of the error screen than trying again. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Replaces screens that throw while rendering. The error goes nowhere: it can hold private data. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <CrashScreen footer={this.props.footer} onRetry={() => this.setState({ hasError: false })} />
    );
  }
}

export function CrashScreen({
  footer,
  onRetry,
}: {
  footer?: ReactNode;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout topBar={<BrandMark />} footer={footer}>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </ScreenLayout>
  );
}
