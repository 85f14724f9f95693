import type { ShiftTemplate } from '@keyround/core/roster/records';

export const templateHours = ({ start_time, end_time }: ShiftTemplate) => `${start_time}–${end_time}`;

export const templateOption = (template: ShiftTemplate) => ({
  value: template.id,
  label: template.name,
  meta: templateHours(template),
});
