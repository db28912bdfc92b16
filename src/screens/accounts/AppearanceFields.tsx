import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Field } from '../../components/Field';
import { useTheme } from '../../contexts/ThemeContext';
import { ACCOUNT_COLORS, type AccountColor } from '../../domain/accounts';
import { SEED_ACCOUNTS } from '../../domain/seedAccounts';
import { radii, sizes, spacing } from '../../theme';

const ICONS = [...new Set(Object.values(SEED_ACCOUNTS).map(({ icon }) => icon))];

interface AppearanceFieldsProps {
  icon: string;
  color: AccountColor;
  onChangeIcon: (icon: string) => void;
  onChangeColor: (color: AccountColor) => void;
}

export function AppearanceFields({
  icon,
  color,
  onChangeIcon,
  onChangeColor,
}: AppearanceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <>
      <Field label={t('accounts.editor.color')}>
        <View role="radiogroup" aria-label={t('accounts.editor.color')} style={styles.grid}>
          {ACCOUNT_COLORS.map((option) => (
            <AppPressable
              key={option}
              role="radio"
              accessibilityLabel={t(`accounts.editor.colors.${option}`)}
              aria-checked={option === color}
              onPress={() => onChangeColor(option)}
              style={[styles.option, option === color && { borderColor: palette[option] }]}
            >
              <View style={[styles.swatch, { backgroundColor: palette[option] }]} />
            </AppPressable>
          ))}
        </View>
      </Field>
      <Field label={t('accounts.editor.icon')}>
        <View role="radiogroup" aria-label={t('accounts.editor.icon')} style={styles.grid}>
          {ICONS.map((option, index) => (
            <AppPressable
              key={option}
              role="radio"
              accessibilityLabel={t('accounts.editor.iconLabel', { number: index + 1 })}
              aria-checked={option === icon}
              onPress={() => onChangeIcon(option)}
              style={[styles.option, option === icon && { borderColor: palette[color] }]}
            >
              <CategoryIcon icon={option} color={option === icon ? color : 'slate'} size={36} />
            </AppPressable>
          ))}
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { width: 32, height: 32, borderRadius: radii.full },
});
