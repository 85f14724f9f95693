import type { DateInputProps } from '../../domain/dateInput';

type Mode = DateInputProps['mode'];

const joined = (separator: string, ...parts: number[]) =>
  parts.map((part) => String(part).padStart(2, '0')).join(separator);

/** Pickers work in the phone's zone. Noon, and a day on which no zone changed its clocks, exist in every one. */
export const toPickerDate = (mode: Mode, value: string) =>
  new Date(mode === 'date' ? `${value}T12:00:00` : `2025-06-15T${value}:00`);

export const fromPickerDate = (mode: Mode, chosen: Date) =>
  mode === 'date'
    ? joined('-', chosen.getFullYear(), chosen.getMonth() + 1, chosen.getDate())
    : joined(':', chosen.getHours(), chosen.getMinutes());
