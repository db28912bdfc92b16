/** The last day of the last locked year. It sorts before every date while no year is locked. */
export const LOCKED_THROUGH_DATE =
  "(SELECT coalesce(max(end_date), '') FROM fiscal_year WHERE locked_at IS NOT NULL)";

export const SUSPENSE_ACCOUNT_ID = "(SELECT id FROM account WHERE role = 'suspense')";
