import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  accessibilityLabel?: string;
  variant?: 'surface' | 'header';
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  accessibilityLabel = placeholder,
  variant = 'surface',
  style,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isOnHeader = variant === 'header';
  const iconColor = isOnHeader ? 'onHeaderMuted' : 'textMuted';

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: isOnHeader ? colors.headerControl : colors.surfaceMuted },
        isFocused && { boxShadow: `0 0 0 2px ${colors.primary}` },
        style,
      ]}
    >
      <Icon name="search" size={18} color={iconColor} />
      <AppTextInput
        role="searchbox"
        accessibilityLabel={accessibilityLabel}
        isOnHeader={isOnHeader}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color={iconColor}
          accessibilityLabel={t('components.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.full,
  },
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
