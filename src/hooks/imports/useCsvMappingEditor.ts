import { useFormatters } from '../../contexts/FormattersContext';
import type { CsvAmbiguity, CsvMapping } from '../../domain/imports/csvMapping';
import {
  type CsvFile,
  type CsvLayout,
  parseCsvFile,
  remapCsvFile,
} from '../../importers/csv/parseCsvFile';
import { useAction } from '../useAction';

export interface CsvMappingEditor {
  /** `answeredAmbiguity` is the question that `changes` settles, if any. */
  changeMapping(changes: Partial<CsvMapping>, answeredAmbiguity?: CsvAmbiguity): void;
  /** Another delimiter or header row moves every column, so the rest is inferred again. */
  changeLayout(layout: CsvLayout): void;
  isPending: boolean;
}

export function useCsvMappingEditor(
  file: CsvFile,
  onChange: (file: CsvFile) => void,
): CsvMappingEditor {
  const { currency, dateOrder } = useFormatters();
  const { run, isPending } = useAction((readFile: () => Promise<CsvFile>) => readFile());
  return {
    changeMapping(changes, answeredAmbiguity) {
      const mapping = { ...file.mapping, ...changes };
      const ambiguities = file.ambiguities.filter(
        (kind) => kind !== answeredAmbiguity && (kind !== 'sign' || isSignOpen(mapping)),
      );
      run(() => remapCsvFile({ ...file, ambiguities }, mapping, currency), onChange);
    },
    changeLayout: (layout) =>
      run(() => parseCsvFile(file.text, { currency, dateOrder }, layout), onChange),
    isPending,
  };
}

function isSignOpen({ amountColumn, directionColumn }: CsvMapping): boolean {
  return amountColumn !== null && directionColumn === null;
}
