import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import type { ClassifyRule } from '../../domain/classify/rules';
import { useRules } from '../../hooks/classify/useRules';
import { QueryContent } from '../shared/QueryContent';
import { useResumableSheet } from '../shared/useSheet';
import { RuleEditorSheet } from './RuleEditorSheet';
import { RuleList } from './RuleList';

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRules();
  const editor = useResumableSheet<ClassifyRule | undefined>('ruleEditor');
  const [searchText, setSearchText] = useState('');
  const hasRules = !query.isError && Boolean(query.data?.length);
  const addRule = (): void => editor.open(undefined);

  return (
    <>
      <StackScreenLayout
        title={t('classify.rules.title')}
        onBack={navigation.goBack}
        action={
          <IconButton
            variant="header"
            icon="add"
            accessibilityLabel={t('classify.rules.add')}
            onPress={addRule}
          />
        }
        hero={
          hasRules && (
            <SearchField
              variant="header"
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('classify.rules.search')}
            />
          )
        }
        isList={hasRules}
      >
        <QueryContent query={query}>
          {(rules) =>
            hasRules ? (
              <RuleList rules={rules} searchText={searchText} onPressRule={editor.open} />
            ) : (
              <EmptyState
                illustration="list"
                icon="color-wand"
                title={t('classify.rules.empty.title')}
                message={t('classify.rules.empty.message')}
                action={{ label: t('classify.rules.add'), icon: 'add', onPress: addRule }}
              />
            )
          }
        </QueryContent>
      </StackScreenLayout>
      <RuleEditorSheet
        key={editor.key}
        isVisible={editor.isVisible}
        onClose={editor.close}
        rule={editor.subject}
      />
    </>
  );
}
