import type { ClassifyQueue } from '../../domain/classify/classifyQueue';
import type { ClassifyRequest } from '../../domain/classify/classifyRequest';
import type { TransferPair } from '../../domain/classify/transfers';
import { classifyEntries, declineTransfer } from '../../services/classify/classifyEntries';
import { getClassifyQueue } from '../../services/classify/getClassifyQueue';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';
import type { Action, ActionOptions } from '../useAction';

export function useClassifyQueue(): LedgerQuery<ClassifyQueue> {
  return useLedgerQuery(['classifyQueue'], getClassifyQueue);
}

export function useClassifyEntries(options?: ActionOptions): Action<ClassifyRequest, number> {
  return useLedgerMutation(classifyEntries, options);
}

export function useDeclineTransfer(): Action<TransferPair, void> {
  return useLedgerMutation(declineTransfer);
}
