import type { IsoDate } from '../domain/dates';
import type { Language } from '../domain/text';

/**
 * Mount the picker below its field while the user chooses, and unmount it on `onDismiss`. iOS
 * shows a calendar in place, which stays after `onSelect`; Android opens a dialog, which closes.
 */
export interface DatePickerProps {
  value: IsoDate;
  accessibilityLabel: string;
  language: Language;
  accentColor?: string;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}
