import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../contexts/FormattersContext';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/text';
import { useSessionActions } from '../../hooks/session/useProfiles';

interface LanguageControlProps {
  variant: 'header' | 'surface';
  style?: StyleProp<ViewStyle>;
}

/** Switches the language at once, before any profile holds the choice. */
export function LanguageControl({ variant, style }: LanguageControlProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { chooseLanguage } = useSessionActions();
  return (
    <SegmentedControl
      variant={variant}
      accessibilityLabel={t('profiles.language')}
      value={language}
      onChange={chooseLanguage}
      options={LANGUAGES.map((value) => ({
        value,
        label: variant === 'header' ? value.toUpperCase() : LANGUAGE_NAMES[value],
        accessibilityLabel: LANGUAGE_NAMES[value],
      }))}
      style={style}
    />
  );
}
