import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import type { BackupSummary, LedgerSummary } from '../../domain/backups';
import {
  getLedgerSummary,
  restoreAsNewProfile,
  restoreInPlace,
} from '../../services/backup/restoreBackup';
import {
  discardStagedBackup,
  pickBackup,
  stageBackup,
  type PickedBackup,
  type StagedBackup,
} from '../../services/backup/stageBackup';
import type { OpenProfile } from '../../services/profiles/OpenProfile';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';
import { SUBMIT_OPTIONS, useAction, type Action } from '../useAction';
import { useSnackbar } from '../useSnackbar';
import { useFilePick } from './useFilePick';
import { useOpenProfile, useSessionActions } from './useProfiles';

export interface RestoreFlow {
  fileName: string | null;
  /** Set once the backup has opened and passed its checks. */
  summary: BackupSummary | null;
  pickFile: Action<void, void>;
  /** Takes the backup's password. */
  openBackup: Action<string, void>;
  restoreAsNew: Action<void, void>;
  /** Takes the open profile's password. */
  replaceProfile: Action<string, void>;
}

export function useRestoreFlow(): RestoreFlow {
  const { t } = useTranslation();
  const { registry } = useSession();
  const openProfile = useOpenProfile();
  const { enterProfile } = useSessionActions();
  const showSnackbar = useSnackbar();
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);
  const [stagedBackup, setStagedBackup] = useState<StagedBackup | null>(null);
  const latestRestore = useRef<Promise<OpenProfile>>(undefined);

  useEffect(() => {
    if (!stagedBackup) return undefined;
    // The screen can unmount during a restore, which is about to give the staged file to a profile.
    return () =>
      void Promise.allSettled([latestRestore.current]).then(() =>
        discardStagedBackup(registry, stagedBackup),
      );
  }, [registry, stagedBackup]);

  async function completeRestore(restore: Promise<OpenProfile>): Promise<void> {
    latestRestore.current = restore;
    await enterProfile(await restore, openProfile);
    const { language } = (await restore).profile;
    showSnackbar({ message: t('backup.restore.done', { lng: language }) });
  }

  const openBackup = useAction(
    async (password: string) => {
      if (pickedBackup) setStagedBackup(await stageBackup(registry, pickedBackup.bytes, password));
    },
    { hasInlineError: true },
  );
  const pickFile = useFilePick(
    () => pickBackup(registry),
    (backup) => {
      openBackup.reset();
      setPickedBackup(backup);
    },
  );
  const restoreAsNew = useAction(async () => {
    if (stagedBackup) await completeRestore(restoreAsNewProfile(registry, stagedBackup));
  }, SUBMIT_OPTIONS);
  const replaceProfile = useAction(async (password: string) => {
    if (!stagedBackup || !openProfile) return;
    await completeRestore(restoreInPlace(registry, stagedBackup, openProfile, password));
  }, SUBMIT_OPTIONS);

  return {
    fileName: pickedBackup?.name ?? null,
    summary: stagedBackup?.summary ?? null,
    pickFile,
    openBackup,
    restoreAsNew,
    replaceProfile,
  };
}

export function useLedgerSummary(): LedgerQuery<LedgerSummary> {
  return useLedgerQuery(['ledgerSummary'], getLedgerSummary);
}
