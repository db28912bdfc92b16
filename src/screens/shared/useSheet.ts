import { useState } from 'react';

export interface SheetState<Subject> {
  isVisible: boolean;
  /** What the sheet was last opened for. It outlasts `close`, for the exit transition. */
  subject: Subject | undefined;
  /** Changes on each opening: as the sheet's `key`, it resets the form inside. */
  key: number;
  open(subject: Subject): void;
  close(): void;
}

export function useSheet<Subject = void>(): SheetState<Subject> {
  const [state, setState] = useState<{ isVisible: boolean; subject?: Subject; key: number }>({
    isVisible: false,
    key: 0,
  });
  return {
    isVisible: state.isVisible,
    subject: state.subject,
    key: state.key,
    open: (subject) => setState(({ key }) => ({ isVisible: true, subject, key: key + 1 })),
    close: () => setState((current) => ({ ...current, isVisible: false })),
  };
}
