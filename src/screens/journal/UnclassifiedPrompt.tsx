import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useClassifiableCount } from '../../hooks/dashboard/useDashboard';
import { useLayout } from '../../theme';
import { useTourTarget } from '../tour/tourTargets';

/** Renders nothing when no entry waits for a category. */
export function UnclassifiedPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const classifyRef = useTourTarget('classify');
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const count = useClassifiableCount();
  if (count === 0) return null;
  return (
    <ListGroup>
      <ListRow
        title={t('journal.unclassified.title', { count })}
        subtitle={t('journal.unclassified.message', { count })}
        leading={!isNarrow && <CategoryIcon icon="pricetags" color="amber" />}
        action={
          <Button
            ref={classifyRef}
            isCompact
            variant="secondary"
            label={t('journal.unclassified.action')}
            onPress={() => navigation.navigate('Classify')}
          />
        }
      />
    </ListGroup>
  );
}
