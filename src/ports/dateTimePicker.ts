import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  title: string;
  value: Date;
  maximumDate?: Date;
  uses24HourClock: boolean;
  /** Called with the confirmed value. Only the part that `mode` names is meaningful. */
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker. The caller hides it after either callback. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
