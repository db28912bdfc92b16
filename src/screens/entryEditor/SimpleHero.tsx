import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIosAnnouncement } from '../../components/useIosAnnouncement';
import { SIMPLE_KINDS } from '../../domain/journal/entryForm';
import { HeroAmountInput } from './HeroAmountInput';
import type { EntryFormControls } from './useEntryForm';

interface SimpleHeroProps {
  controls: EntryFormControls;
  hasAutoFocus: boolean;
}

export function SimpleHero({ controls, hasAutoFocus }: SimpleHeroProps): ReactElement {
  const { t } = useTranslation();
  const { kind, amount, isInflow } = controls.values.simple;
  const error = controls.errors.simple?.amount?.message;
  const sign = isInflow ? '+' : '−';
  useIosAnnouncement(error);
  return (
    <>
      <SegmentedControl
        variant="header"
        accessibilityLabel={t('entryEditor.kind')}
        value={kind}
        onChange={controls.changeKind}
        options={SIMPLE_KINDS.map((value) => ({ value, label: t(`entryEditor.kinds.${value}`) }))}
      />
      <HeroAmountInput
        sign={kind === 'transfer' ? '' : sign}
        value={amount}
        onChangeText={(text) => controls.changeSimple({ amount: text })}
        hasAutoFocus={hasAutoFocus && amount === ''}
      />
      {error && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="footnote"
          weight="medium"
          color="onHeaderError"
          align="center"
        >
          {error}
        </AppText>
      )}
    </>
  );
}
