import type { ClassifyRule, RuleDraft } from '../../domain/classify/rules';
import { deleteRule, getRules, saveRule } from '../../services/classify/rules';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';
import { SUBMIT_OPTIONS, type Action } from '../useAction';

export function useRules(): LedgerQuery<ClassifyRule[]> {
  return useLedgerQuery(['rules'], getRules);
}

export function useSaveRule(): Action<RuleDraft & { id?: number }, number> {
  return useLedgerMutation(saveRule, SUBMIT_OPTIONS);
}

export function useDeleteRule(): Action<number, void> {
  return useLedgerMutation(deleteRule, SUBMIT_OPTIONS);
}
