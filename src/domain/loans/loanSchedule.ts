import { addMonths, type IsoDate } from '../dates';

export interface LoanTerms {
  principalCents: number;
  /** 1.5 is 1.5% a year. Six decimals count. */
  annualRatePct: number;
  termMonths: number;
  startDate: IsoDate;
}

export type RepaymentEffect = 'shorterTerm' | 'lowerPayment';

export interface EarlyRepayment {
  kind: 'earlyRepayment';
  date: IsoDate;
  amountCents: number;
  effect: RepaymentEffect;
}

export interface RateChange {
  kind: 'rateChange';
  date: IsoDate;
  annualRatePct: number;
}

/** Changes the instalments that fall due after its date. */
export type ScheduleRevision = EarlyRepayment | RateChange;

export interface ScheduleInput extends LoanTerms {
  /** In date order. */
  revisions?: readonly ScheduleRevision[];
}

export interface ScheduleRow {
  /** From 1. */
  period: number;
  dueDate: IsoDate;
  paymentCents: number;
  interestCents: number;
  principalCents: number;
  remainingCents: number;
}

/** The repayment plan in force from `period` on. */
interface RepaymentPlan {
  period: number;
  lastPeriod: number;
  remainingCents: number;
  annualRatePct: number;
  paymentCents: number;
}

// The monthly rate is the exact fraction scaleRate(annualRatePct) / RATE_DIVISOR. In floating
// point, an amount of exactly half a cent could round either way.
const RATE_SCALE = 1_000_000;
const RATE_DIVISOR = BigInt(12 * 100 * RATE_SCALE);

/** An annuity schedule. It ends as soon as nothing remains; the last payment absorbs rounding. */
export function buildLoanSchedule(input: ScheduleInput): ScheduleRow[] {
  const { principalCents, annualRatePct, termMonths, startDate, revisions = [] } = input;
  const rows: ScheduleRow[] = [];
  let pendingRevisions = revisions;
  let plan = recalculatePayment({
    period: 1,
    lastPeriod: termMonths,
    remainingCents: principalCents,
    annualRatePct,
  });

  while (plan.remainingCents > 0) {
    const dueDate = addMonths(startDate, plan.period);
    const [revision] = pendingRevisions;
    if (revision && revision.date < dueDate) {
      plan = applyRevision(plan, revision);
      pendingRevisions = pendingRevisions.slice(1);
    } else {
      const amounts = calculateInstalment(plan);
      rows.push({ period: plan.period, dueDate, ...amounts });
      plan = { ...plan, period: plan.period + 1, remainingCents: amounts.remainingCents };
    }
  }
  return rows;
}

function calculateInstalment(plan: RepaymentPlan): Omit<ScheduleRow, 'period' | 'dueDate'> {
  const interestCents = divideHalfUp(
    BigInt(plan.remainingCents) * scaleRate(plan.annualRatePct),
    RATE_DIVISOR,
  );
  const principalCents =
    plan.period === plan.lastPeriod
      ? plan.remainingCents
      : Math.min(plan.paymentCents - interestCents, plan.remainingCents);
  return {
    paymentCents: principalCents + interestCents,
    interestCents,
    principalCents,
    remainingCents: plan.remainingCents - principalCents,
  };
}

function applyRevision(plan: RepaymentPlan, revision: ScheduleRevision): RepaymentPlan {
  if (revision.kind === 'rateChange') {
    return recalculatePayment({ ...plan, annualRatePct: revision.annualRatePct });
  }
  const remainingCents = Math.max(plan.remainingCents - revision.amountCents, 0);
  const reducedPlan = { ...plan, remainingCents };
  return revision.effect === 'lowerPayment'
    ? recalculatePayment(reducedPlan)
    : recalculateLastPeriod(reducedPlan);
}

function recalculateLastPeriod(plan: RepaymentPlan): RepaymentPlan {
  let { period, remainingCents } = plan;
  for (; remainingCents > 0; period += 1) {
    remainingCents = calculateInstalment({ ...plan, period, remainingCents }).remainingCents;
  }
  return { ...plan, lastPeriod: period - 1 };
}

/** P·r / (1 − (1+r)^−n), multiplied through by (1+r)^n so that every term is an integer. */
function recalculatePayment(plan: Omit<RepaymentPlan, 'paymentCents'>): RepaymentPlan {
  const periodCount = plan.lastPeriod - plan.period + 1;
  const principal = BigInt(plan.remainingCents);
  const rate = scaleRate(plan.annualRatePct);
  if (rate === 0n) return { ...plan, paymentCents: divideHalfUp(principal, BigInt(periodCount)) };

  const growth = (RATE_DIVISOR + rate) ** BigInt(periodCount);
  const base = RATE_DIVISOR ** BigInt(periodCount);
  const paymentCents = divideHalfUp(principal * rate * growth, RATE_DIVISOR * (growth - base));
  return { ...plan, paymentCents };
}

function scaleRate(annualRatePct: number): bigint {
  return BigInt(Math.round(annualRatePct * RATE_SCALE));
}

function divideHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}
