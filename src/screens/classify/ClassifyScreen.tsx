import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import {
  buildAcceptAllRequest,
  countRequestEntries,
  type GroupDraft,
} from '../../domain/classify/classifyRequest';
import { useClassifyEntries, useClassifyQueue } from '../../hooks/classify/useClassify';
import { QueryContent } from '../shared/QueryContent';
import { AllClassifiedState } from './AllClassifiedState';
import { ClassifyHero } from './ClassifyHero';
import { ClassifyList } from './ClassifyList';

export function ClassifyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClassifyQueue();
  const acceptAll = useClassifyEntries();
  const [drafts, setDrafts] = useState<ReadonlyMap<string, GroupDraft>>(new Map());

  const queue = query.isError ? undefined : query.data;
  const hasEntries = queue !== undefined && queue.entryCount > 0;
  const request = queue && buildAcceptAllRequest(queue, drafts);

  function changeDraft(groupKey: string, changes: GroupDraft): void {
    setDrafts((current) =>
      new Map(current).set(groupKey, { ...current.get(groupKey), ...changes }),
    );
  }

  return (
    <StackScreenLayout
      title={t('classify.title')}
      backIcon="close"
      onBack={navigation.goBack}
      action={
        <IconButton
          variant="header"
          icon="color-wand-outline"
          accessibilityLabel={t('classify.rules.title')}
          onPress={() => navigation.navigate('Rules')}
        />
      }
      hero={hasEntries && <ClassifyHero queue={queue} />}
      isList={hasEntries}
      footer={
        hasEntries &&
        request && (
          <Button
            icon="checkmark-done"
            label={t('classify.acceptAll')}
            isDisabled={countRequestEntries(request) === 0}
            isLoading={acceptAll.isPending}
            onPress={() => acceptAll.run(request)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(data) =>
          hasEntries ? (
            <ClassifyList queue={data} drafts={drafts} onChangeDraft={changeDraft} />
          ) : (
            <AllClassifiedState lockedEntryCount={data.lockedEntryCount} />
          )
        }
      </QueryContent>
    </StackScreenLayout>
  );
}
