import { useRoute } from '@react-navigation/native';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { useResumableState } from '../../hooks/session/useResume';

export interface SheetState<Subject> {
  isVisible: boolean;
  /** What the sheet was last opened for. It outlasts `close`, for the exit transition. */
  subject: Subject | undefined;
  /** Changes on each opening: as the sheet's `key`, it resets the form inside. */
  key: number;
  open(subject: Subject): void;
  close(): void;
}

type SheetValues<Subject> = Pick<SheetState<Subject>, 'isVisible' | 'subject' | 'key'>;

const CLOSED_SHEET = { isVisible: false, subject: undefined, key: 0 };

export function useSheet<Subject = void>(): SheetState<Subject> {
  return buildSheetState(...useState<SheetValues<Subject>>(CLOSED_SHEET));
}

/** A sheet that opens again after an automatic lock. `name` identifies it within its screen. */
export function useResumableSheet<Subject = void>(name: string): SheetState<Subject> {
  const resumeKey = `${useRoute().key}/sheet/${name}`;
  return buildSheetState(...useResumableState<SheetValues<Subject>>(resumeKey, CLOSED_SHEET));
}

function buildSheetState<Subject>(
  values: SheetValues<Subject>,
  setValues: Dispatch<SetStateAction<SheetValues<Subject>>>,
): SheetState<Subject> {
  return {
    ...values,
    open: (subject) => setValues(({ key }) => ({ isVisible: true, subject, key: key + 1 })),
    close: () => setValues((current) => ({ ...current, isVisible: false })),
  };
}
