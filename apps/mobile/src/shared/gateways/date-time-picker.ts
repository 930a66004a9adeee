/** The picker is open while it is mounted. It calls `onClose` after a selection too. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `yyyy-MM-dd` or `HH:mm`, according to `mode`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}
