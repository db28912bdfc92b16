import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { CategoryIcon } from '../../components/CategoryIcon';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { MAX_DESCRIPTION_LENGTH, type Entry } from '../../domain/entries';
import { useEntrySuggestions } from '../../hooks/journal/useEntries';
import { fontFamilies, sizes, spacing, typography } from '../../theme';

interface DescriptionFieldProps {
  value: string;
  placeholder: string;
  onChange: (description: string) => void;
  onSelectSuggestion: (entry: Entry) => void;
}

/** Offers the descriptions of earlier entries while the user types. */
export function DescriptionField({
  value,
  placeholder,
  onChange,
  onSelectSuggestion,
}: DescriptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const suggestions = useEntrySuggestions(useDeferredValue(isTyping ? value : ''));

  function changeText(text: string): void {
    setIsTyping(true);
    onChange(text.replace(/\n/g, ' '));
  }

  function selectSuggestion(entry: Entry): void {
    setIsTyping(false);
    Keyboard.dismiss();
    onSelectSuggestion(entry);
  }

  return (
    <View>
      <View style={styles.row}>
        <CategoryIcon icon="create" color={isFocused ? 'blue' : 'slate'} />
        <View style={styles.texts}>
          <AppText aria-hidden variant="caption" color={isFocused ? 'primaryText' : 'textMuted'}>
            {t('entryEditor.description')}
          </AppText>
          <View>
            {/* This invisible copy gives the input the height of its wrapped text. */}
            <View aria-hidden style={styles.invisible}>
              <AppText weight="semibold">{value || placeholder}</AppText>
            </View>
            <AppTextInput
              multiline
              scrollEnabled={false}
              submitBehavior="blurAndSubmit"
              accessibilityLabel={t('entryEditor.description')}
              value={value}
              onChangeText={changeText}
              placeholder={placeholder}
              maxLength={MAX_DESCRIPTION_LENGTH}
              enterKeyHint="done"
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              onSubmitEditing={() => setIsTyping(false)}
              style={[styles.input, value !== '' && styles.filledInput]}
            />
          </View>
        </View>
      </View>
      {isTyping && suggestions.length > 0 && (
        <FilterChipRow isInsideGutter={false} style={styles.suggestions}>
          {suggestions.map((entry) => (
            <FilterChip
              key={entry.id}
              icon="time-outline"
              label={entry.description}
              accessibilityLabel={t('entryEditor.suggestion', { description: entry.description })}
              onPress={() => selectSuggestion(entry)}
            />
          ))}
        </FilterChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  // The input reaches over its label, to be a full touch target without a taller row.
  input: {
    position: 'absolute',
    top: -spacing.md,
    bottom: -spacing.md,
    width: '100%',
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  invisible: { opacity: 0 },
  filledInput: { fontFamily: fontFamilies.semibold },
  suggestions: { marginBottom: spacing.sm },
});
