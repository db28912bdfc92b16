type Cents = number | null;

/**
 * The share of the steps between two balances, from 0 to 1, that the amounts explain. Rows may run
 * oldest first or newest first, and a bank may print a balance on some rows only.
 */
export function measureBalanceFit(amounts: readonly Cents[], balances: readonly Cents[]): number {
  return Math.max(
    measureOldestFirstFit(amounts, balances),
    measureOldestFirstFit([...amounts].reverse(), [...balances].reverse()),
  );
}

function measureOldestFirstFit(amounts: readonly Cents[], balances: readonly Cents[]): number {
  let previousBalance: Cents = null;
  let movementCents = 0;
  let stepCount = 0;
  let matchCount = 0;

  balances.forEach((balance, index) => {
    movementCents += amounts[index] ?? 0;
    if (balance === null) return;
    if (previousBalance !== null && (movementCents !== 0 || balance !== previousBalance)) {
      stepCount++;
      if (previousBalance + movementCents === balance) matchCount++;
    }
    previousBalance = balance;
    movementCents = 0;
  });
  return stepCount === 0 ? 0 : matchCount / stepCount;
}
