import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAction, type Action } from '../useAction';
import { useCaptureOnLock, useResumedValue } from './useResume';

/**
 * The system's file picker sends the app to the background, so auto-lock can unmount the screen
 * before or just after the file arrives. The screen then receives the file again once unlocked.
 * `pickFile` resolves to null on cancel, and must not query the ledger, which may be closed.
 */
export function useFilePick<File>(
  pickFile: () => Promise<File | null>,
  onPicked: (file: File) => void | Promise<void>,
): Action<void, void> {
  const latestPick = useRef<Promise<File | null>>(undefined);
  const resumeKey = `${useRoute().key}/filePick`;
  const resumedPick = useResumedValue<Promise<File | null>>(resumeKey);
  useCaptureOnLock(resumeKey, () => latestPick.current);

  const action = useAction(
    async (startPick: () => Promise<File | null>) => {
      latestPick.current = startPick();
      const file = await latestPick.current;
      if (file) await onPicked(file);
    },
    { hasInlineError: true },
  );

  const resumePick = useEffectEvent(() => {
    if (resumedPick) action.run(() => resumedPick);
  });
  useEffect(() => resumePick(), []);

  return { ...action, run: () => action.run(pickFile) };
}
