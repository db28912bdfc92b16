import type { ClassifyRule, RuleDraft } from '../../domain/classify/rules';
import { deleteRule, getRules, saveRule } from '../../services/classify/rules';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';
import type { Action } from '../useAction';

const IN_SHEET = { hasInlineError: true, runsOnce: true };

export function useRules(): LedgerQuery<ClassifyRule[]> {
  return useLedgerQuery(['rules'], getRules);
}

export function useSaveRule(): Action<RuleDraft & { id?: number }, number> {
  return useLedgerMutation(saveRule, IN_SHEET);
}

export function useDeleteRule(): Action<number, void> {
  return useLedgerMutation(deleteRule, IN_SHEET);
}
