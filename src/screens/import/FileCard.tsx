import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { countStatementRows } from '../../domain/imports/statement';
import type { StatementFile } from '../../importers/parseStatementFile';

interface FileCardProps {
  fileName: string;
  file: StatementFile;
  accountName?: string;
  onPress: () => void;
}

export function FileCard({ fileName, file, accountName, onPress }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const rows = t('imports.rowCount', { count: countStatementRows(file.statements) });
  return (
    <ListGroup>
      <ListRow
        title={fileName}
        subtitle={
          accountName
            ? t('imports.file.rowsIntoAccount', { rows, accountName })
            : `${file.format.toUpperCase()} · ${rows}`
        }
        value={accountName ? undefined : t('imports.file.change')}
        leading={<CategoryIcon icon="document-text" color="teal" />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
