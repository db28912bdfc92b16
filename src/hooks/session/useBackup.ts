import { useSession } from '../../contexts/SessionContext';
import { hasChangesSinceBackup, isBackupDue, type Profile } from '../../domain/profiles';
import {
  createBackup,
  recordBackup,
  saveBackup,
  shareBackup,
  type Backup,
} from '../../services/backup/createBackup';
import { getProfile } from '../../services/profiles/profileList';
import { useLedgerQuery } from '../ledger/useLedgerQuery';
import { useAction, type Action } from '../useAction';
import { useProfile, useRequiredOpenProfile, useSessionActions } from './useProfiles';
import { useResumableState } from './useResume';

export type { Backup };

/** Reads the profile list after each change to the books: the session store's `revision` is stale. */
export function useBackupStatus(): { hasChanges: boolean; isDue: boolean } {
  const { registry } = useSession();
  const { id, lastBackupAt } = useProfile();
  const { data } = useLedgerQuery(['backupStatus', lastBackupAt], async () => {
    const profile = await getProfile(registry, id);
    const isDue = isBackupDue(profile, registry.platform.clock.getNow());
    return { hasChanges: hasChangesSinceBackup(profile), isDue };
  });
  return data ?? { hasChanges: false, isDue: false };
}

interface BackupProgress {
  backup: Backup | null;
  /** The share sheet does not report whether the file was sent, so the user has to confirm it. */
  hasOpenedShareSheet: boolean;
}

export interface BackupFlow extends BackupProgress {
  isStored: boolean;
  /** Takes the password. */
  create: Action<string, void>;
  save: Action<Backup, Profile | null>;
  share: Action<Backup, void>;
  confirmShare: Action<Backup, Profile>;
}

export function useBackupFlow(): BackupFlow {
  const { registry } = useSession();
  const openProfile = useRequiredOpenProfile();
  const { lastBackupAt } = useProfile();
  const { refreshProfiles } = useSessionActions();
  const [progress, setProgress] = useResumableState<BackupProgress>('backup', {
    backup: null,
    hasOpenedShareSheet: false,
  });

  return {
    ...progress,
    isStored: progress.backup?.summary.createdAt === lastBackupAt,
    create: useAction(
      async (password) => {
        const backup = await createBackup(registry, openProfile, password);
        setProgress({ backup, hasOpenedShareSheet: false });
      },
      { hasInlineError: true },
    ),
    save: useAction((backup) => saveBackup(registry, backup).finally(refreshProfiles)),
    share: useAction((backup) => {
      setProgress({ backup, hasOpenedShareSheet: true });
      return shareBackup(registry, backup);
    }),
    confirmShare: useAction((backup) => recordBackup(registry, backup).finally(refreshProfiles)),
  };
}
