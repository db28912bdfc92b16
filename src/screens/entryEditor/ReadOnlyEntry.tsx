import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountText';
import { Banner } from '../../components/Banner';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import { isDateInRange, type IsoDate } from '../../domain/dates';
import { sumLines, type Entry, type EntryLine } from '../../domain/entries';
import { getEntryTitle } from '../journal/getEntryTitle';
import { CalculatedEntryBanner } from './CalculatedEntryBanner';
import { DuplicateButton } from './DuplicateButton';
import { LineTotals } from './LineTotals';

/** An entry of a locked year, or one that Foyer calculates. */
export function ReadOnlyEntry({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <StackScreenLayout
      title={t('entryEditor.readOnlyTitle')}
      backIcon="close"
      onBack={navigation.goBack}
      hero={<LineTotals {...sumLines(entry.lines)} />}
    >
      {entry.kind === 'standard' ? (
        <LockedEntryBanner date={entry.date} />
      ) : (
        <CalculatedEntryBanner kind={entry.kind} lines={entry.lines} />
      )}
      <ListGroup>
        <ListRow
          overline={t('entryEditor.description')}
          title={getEntryTitle(entry, t)}
          leading={<CategoryIcon icon="create" color="slate" />}
        />
        <ListRow
          overline={t('common.date')}
          title={formatDate(entry.date, 'long')}
          leading={<CategoryIcon icon="calendar" color="violet" />}
        />
      </ListGroup>
      <ListGroup>
        {entry.lines.map((line) => (
          <ReadOnlyLine key={line.id} line={line} />
        ))}
      </ListGroup>
      {entry.kind === 'standard' && <DuplicateButton entryId={entry.id} />}
    </StackScreenLayout>
  );
}

function LockedEntryBanner({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const year = useFiscalYears().fiscalYears.find((item) => isDateInRange(date, item))?.label;
  return (
    <Banner
      icon="lock-closed"
      title={t('common.lockedYear', { year })}
      message={t('entryEditor.readOnly.lockedMessage')}
    />
  );
}

function ReadOnlyLine({ line }: { line: EntryLine }): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccounts().accountsById.get(line.accountId);
  if (!account) return null;
  const isDebit = line.debitCents > 0;
  return (
    <ListRow
      overline={t(isDebit ? 'common.debit' : 'common.credit')}
      title={account.name}
      leading={<CategoryIcon icon={account.icon} color={account.color} />}
      trailing={<AmountText cents={isDebit ? line.debitCents : line.creditCents} />}
    />
  );
}
