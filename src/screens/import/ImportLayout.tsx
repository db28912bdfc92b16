import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { StepIndicator } from '../../components/StepIndicator';

const STEPS = ['file', 'columns', 'review', 'classify'] as const;

interface ImportLayoutProps extends Omit<
  ComponentProps<typeof StackScreenLayout>,
  'title' | 'hero'
> {
  step: (typeof STEPS)[number];
}

export function ImportLayout({ step, ...layoutProps }: ImportLayoutProps): ReactElement {
  const { t } = useTranslation();
  const labels = STEPS.map((name) => t(`imports.steps.${name}`));
  return (
    <StackScreenLayout
      {...layoutProps}
      title={t('imports.title')}
      hero={<StepIndicator labels={labels} currentIndex={STEPS.indexOf(step)} />}
    />
  );
}
