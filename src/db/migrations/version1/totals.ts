/** `row` is the trigger's NEW or OLD; `sign` adds the row to its month or takes it out. */
function buildAccountTotalUpsert(row: 'NEW' | 'OLD', sign: '+' | '-'): string {
  return `
  INSERT INTO account_month_total (account_id, month, debit_cents, credit_cents, line_count)
  VALUES (${row}.account_id, substr(${row}.date, 1, 7),
    ${sign}${row}.debit_cents, ${sign}${row}.credit_cents, ${sign}1)
  ON CONFLICT DO UPDATE SET
    debit_cents = debit_cents + excluded.debit_cents,
    credit_cents = credit_cents + excluded.credit_cents,
    line_count = line_count + excluded.line_count;`;
}

function buildCashFlowUpsert(row: 'NEW' | 'OLD', sign: '+' | '-'): string {
  return `
  INSERT INTO cash_flow_month_total (month, inflow_cents, outflow_cents)
  SELECT substr(${row}.date, 1, 7),
    ${sign}max(${row}.cash_flow_cents, 0), ${sign}max(-${row}.cash_flow_cents, 0)
  WHERE ${row}.cash_flow_cents <> 0
  ON CONFLICT DO UPDATE SET
    inflow_cents = inflow_cents + excluded.inflow_cents,
    outflow_cents = outflow_cents + excluded.outflow_cents;`;
}

const DELETE_EMPTY_ACCOUNT_TOTAL = `
  DELETE FROM account_month_total
  WHERE account_id = OLD.account_id AND month = substr(OLD.date, 1, 7) AND line_count = 0;`;

const DELETE_EMPTY_CASH_FLOW_TOTAL = `
  DELETE FROM cash_flow_month_total
  WHERE month = substr(OLD.date, 1, 7) AND inflow_cents = 0 AND outflow_cents = 0;`;

/** Monthly sums that triggers maintain, so that no report reads every line. */
export const TOTALS_SCHEMA = `
CREATE TABLE account_month_total (
  account_id INTEGER NOT NULL,
  month TEXT NOT NULL,
  debit_cents INTEGER NOT NULL,
  credit_cents INTEGER NOT NULL,
  line_count INTEGER NOT NULL,
  PRIMARY KEY (account_id, month)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER entry_line_insert_total AFTER INSERT ON entry_line BEGIN
  ${buildAccountTotalUpsert('NEW', '+')}
END;
CREATE TRIGGER entry_line_update_total AFTER UPDATE ON entry_line BEGIN
  ${buildAccountTotalUpsert('NEW', '+')} ${buildAccountTotalUpsert('OLD', '-')} ${DELETE_EMPTY_ACCOUNT_TOTAL}
END;
CREATE TRIGGER entry_line_delete_total AFTER DELETE ON entry_line BEGIN
  ${buildAccountTotalUpsert('OLD', '-')} ${DELETE_EMPTY_ACCOUNT_TOTAL}
END;

CREATE TABLE cash_flow_month_total (
  month TEXT PRIMARY KEY,
  inflow_cents INTEGER NOT NULL,
  outflow_cents INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TRIGGER entry_insert_total AFTER INSERT ON entry BEGIN
  ${buildCashFlowUpsert('NEW', '+')}
END;
CREATE TRIGGER entry_update_total AFTER UPDATE OF date, cash_flow_cents ON entry BEGIN
  ${buildCashFlowUpsert('NEW', '+')} ${buildCashFlowUpsert('OLD', '-')} ${DELETE_EMPTY_CASH_FLOW_TOTAL}
END;
CREATE TRIGGER entry_delete_total AFTER DELETE ON entry BEGIN
  ${buildCashFlowUpsert('OLD', '-')} ${DELETE_EMPTY_CASH_FLOW_TOTAL}
END;
`;
