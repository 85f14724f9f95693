import type { ComponentType } from 'react';

export interface DateInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, in no zone. */
  value: string | null;
  onChange: (value: string | null) => void;
  accessibilityLabel: string;
  /** The value in words, or a prompt, for pickers that open from a button. */
  caption: string;
}

/** The device's own picker. It fills the box that a form field draws around it. */
export type DateInput = ComponentType<DateInputProps>;
