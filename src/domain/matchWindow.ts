/**
 * How many days apart two records of one payment can be: a statement row and an entry, the two
 * sides of a transfer, or an instalment and its debit.
 */
export const MATCH_WINDOW_DAYS = 7;
