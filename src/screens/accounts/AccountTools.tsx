import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { spacing, useLayout } from '../../theme';

/** Below this window width, at a font scale of 1, the French labels squeeze the search field. */
const MIN_LABELLED_WIDTH = 385;

interface AccountToolsProps {
  searchText: string;
  onSearch: (searchText: string) => void;
  onAdd: () => void;
}

export function AccountTools({ searchText, onSearch, onAdd }: AccountToolsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useLayout();
  const hasLabels = useWindowDimensions().width >= MIN_LABELLED_WIDTH * fontScale;
  const actions = [
    {
      icon: 'business',
      label: t('accounts.banks.title'),
      accessibilityLabel: t('accounts.banks.title'),
      onPress: () => navigation.navigate('Banks'),
    },
    {
      icon: 'add',
      label: t('common.add'),
      accessibilityLabel: t('accounts.newAccount'),
      onPress: onAdd,
    },
  ] as const;

  return (
    <View style={styles.tools}>
      <SearchField
        variant="header"
        value={searchText}
        onChangeText={onSearch}
        placeholder={t('common.search')}
        style={styles.search}
      />
      {actions.map(({ label, ...action }) =>
        hasLabels ? (
          <Button key={label} variant="header" label={label} {...action} />
        ) : (
          <IconButton key={label} variant="header" {...action} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
});
