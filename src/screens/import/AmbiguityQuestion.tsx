import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import type { CsvAmbiguity, CsvMapping } from '../../domain/imports/csvMapping';
import type { CsvMappingEditor } from '../../hooks/imports/useCsvMappingEditor';
import { findAmountExample, findDateExample } from '../../importers/csv/csvExamples';
import type { CsvFile } from '../../importers/csv/parseCsvFile';
import { QuestionCard } from './QuestionCard';

interface AmbiguityQuestionProps {
  ambiguity: CsvAmbiguity;
  file: CsvFile;
  editor: CsvMappingEditor;
}

interface Question {
  text: string;
  answers: { label: string; changes: Partial<CsvMapping> }[];
}

/** Asks about one value of the file, which settles its whole column. */
export function AmbiguityQuestion({
  ambiguity,
  file,
  editor,
}: AmbiguityQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate, currency } = useFormatters();

  function buildDateQuestion(): Question {
    const example = findDateExample(file);
    return {
      text: t('imports.questions.dateFormat', { value: example.text }),
      answers: example.readings.map(({ dateOrder, date }) => ({
        label: date ? formatDate(date, 'long') : t(`imports.columns.${dateOrder}`),
        changes: { dateOrder },
      })),
    };
  }

  function buildSeparatorQuestion(): Question {
    const example = findAmountExample(file, currency.exponent);
    return {
      text: t('imports.questions.decimalSeparator', { value: example.text }),
      answers: example.readings.map(({ decimalSeparator, cents }) => ({
        label: formatAmount(cents),
        changes: { decimalSeparator },
      })),
    };
  }

  function buildSignQuestion(): Question {
    const row = file.statements[0].rows.find(({ amountCents }) => amountCents > 0);
    const amount = formatAmount(row?.amountCents ?? 0);
    const { isSignInverted } = file.mapping;
    return {
      text: t('imports.questions.sign', { description: row?.description, amount }),
      answers: [
        { label: t('imports.columns.moneyOut'), changes: { isSignInverted: !isSignInverted } },
        { label: t('imports.columns.moneyIn'), changes: { isSignInverted } },
      ],
    };
  }

  const { text, answers } = {
    dateFormat: buildDateQuestion,
    decimalSeparator: buildSeparatorQuestion,
    sign: buildSignQuestion,
  }[ambiguity]();

  return (
    <QuestionCard
      question={text}
      hint={t('imports.questions.hint')}
      answers={answers.map(({ label, changes }) => ({
        label,
        onPress: () => editor.changeMapping(changes, ambiguity),
      }))}
    />
  );
}
