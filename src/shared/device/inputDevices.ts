export interface TimePicker {
  /** Takes and returns "HH:mm". Resolves with null when the user dismisses the dialog. */
  pickTime(
    initialTime: string,
    is24HourFormat: boolean,
  ): Promise<string | null>;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  triggerFeedback(feedback: HapticFeedback): void;
}
