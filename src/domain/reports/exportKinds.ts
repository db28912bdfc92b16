export const EXPORT_KINDS = [
  'journal',
  'balanceSheet',
  'profitAndLoss',
  'trialBalance',
  'hledger',
] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export type ReportKind = Exclude<ExportKind, 'journal' | 'hledger'>;
