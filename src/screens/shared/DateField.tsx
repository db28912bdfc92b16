import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListRow } from '../../components/ListRow';
import { SelectField } from '../../components/SelectField';
import { useFormatters } from '../../contexts/FormattersContext';
import { usePlatform } from '../../contexts/SessionContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { IsoDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';

interface DateFieldProps {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  /** `row` is a ListRow with an icon, which shows no `error`. */
  variant?: 'field' | 'row';
  error?: string;
  hint?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opens the platform's date picker. */
export function DateField({
  label,
  value,
  onChange,
  variant = 'field',
  isDisabled,
  style,
  ...messages
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, language } = useFormatters();
  const { datePicker: DatePicker } = usePlatform();
  const [isPicking, setIsPicking] = useState(false);
  const dateText = formatDate(value, 'long');
  const text = value === useToday() ? `${t('common.today')}, ${dateText}` : dateText;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  return (
    <View style={style}>
      {variant === 'row' ? (
        <ListRow
          overline={label}
          title={text}
          leading={<CategoryIcon icon="calendar" color="violet" />}
          onPress={isDisabled ? undefined : togglePicker}
        />
      ) : (
        <SelectField
          {...messages}
          label={label}
          value={text}
          icon="calendar-outline"
          isDisabled={isDisabled}
          onPress={togglePicker}
        />
      )}
      {isPicking && (
        <DatePicker
          value={value}
          accessibilityLabel={label}
          language={language}
          accentColor={colors.primary}
          onSelect={onChange}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
