import type { ReactElement } from 'react';
import { useImportFlow } from '../../hooks/imports/useImportFlow';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ReviewStep } from './ReviewStep';

export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { selection, columns, review } = flow;

  if (review) return <ReviewStep review={review} onBack={flow.goBack} />;
  if (selection && columns)
    return <ColumnsStep flow={flow} selection={selection} columns={columns} />;
  return <FileStep flow={flow} />;
}
