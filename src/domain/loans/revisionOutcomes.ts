import type { ScheduleInput, ScheduleRevision } from './loanSchedule';
import { addScheduleRevision } from './loans';
import { summarizeSchedule, type ScheduleSummary } from './scheduleViews';

export interface RevisionOutcome extends ScheduleSummary {
  /** Negative when the revision costs more interest. */
  savedInterestCents: number;
  savedMonthCount: number;
}

/** The schedule with `revision`, compared with the schedule without it. */
export function simulateRevision(
  input: ScheduleInput,
  revision: ScheduleRevision,
): RevisionOutcome {
  const current = summarizeSchedule(input, revision.date);
  const revised = summarizeSchedule(addScheduleRevision(input, revision), revision.date);
  return {
    ...revised,
    savedInterestCents: current.totalInterestCents - revised.totalInterestCents,
    savedMonthCount: current.instalmentCount - revised.instalmentCount,
  };
}
