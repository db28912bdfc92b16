import type { FixedAsset } from '../../domain/fixedAssets/fixedAssets';
import type { DeletionEffects } from '../../domain/linkedAccounts/deletionEffects';
import {
  cancelFixedAssetSale,
  createFixedAsset,
  deleteFixedAsset,
  deleteValuation,
  getFixedAssetDeletionEffects,
  getFixedAssets,
  revalueFixedAsset,
  sellFixedAsset,
  updateFixedAsset,
  type NewFixedAsset,
  type SaleInput,
  type ValuationInput,
} from '../../services/fixedAssets/fixedAssets';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';
import { SUBMIT_OPTIONS, type Action } from '../useAction';

export function useFixedAssets(): LedgerQuery<FixedAsset[]> {
  return useLedgerQuery(['fixedAssets'], getFixedAssets);
}

export function useFixedAssetDeletionEffects(
  fixedAssetId: number,
  isEnabled: boolean,
): LedgerQuery<DeletionEffects> {
  return useLedgerQuery(
    ['fixedAssetDeletionEffects', fixedAssetId],
    (ledger) => getFixedAssetDeletionEffects(ledger, fixedAssetId),
    { isEnabled },
  );
}

/** Creates an asset when `id` is undefined. */
export function useSaveFixedAsset(id: number | undefined): Action<NewFixedAsset, unknown> {
  return useLedgerMutation<NewFixedAsset, unknown>(
    (ledger, input) =>
      id === undefined ? createFixedAsset(ledger, input) : updateFixedAsset(ledger, id, input),
    SUBMIT_OPTIONS,
  );
}

export function useDeleteFixedAsset(): Action<number, void> {
  return useLedgerMutation(deleteFixedAsset, SUBMIT_OPTIONS);
}

export function useRevalueFixedAsset(): Action<ValuationInput, void> {
  return useLedgerMutation(revalueFixedAsset, SUBMIT_OPTIONS);
}

export function useDeleteValuation(fixedAssetId: number): Action<number, void> {
  return useLedgerMutation((ledger, valuationId: number) =>
    deleteValuation(ledger, fixedAssetId, valuationId),
  );
}

export function useSellFixedAsset(): Action<SaleInput, void> {
  return useLedgerMutation(sellFixedAsset, SUBMIT_OPTIONS);
}

export function useCancelSale(): Action<number, void> {
  return useLedgerMutation(cancelFixedAssetSale, { hasInlineError: true });
}
