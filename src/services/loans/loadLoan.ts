import type { Db } from '../../db/Db';
import { listLoans } from '../../db/loans/loans';
import { AppError } from '../../domain/errors';
import type { Loan } from '../../domain/loans/loans';

export async function loadLoan(db: Db, loanId: number): Promise<Loan> {
  const loan = (await listLoans(db)).find(({ id }) => id === loanId);
  if (!loan) throw new AppError('loanNotFound', { loanId });
  return loan;
}
