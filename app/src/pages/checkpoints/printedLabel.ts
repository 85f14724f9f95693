import type { Checkpoint } from '@keyround/core/checkpoints/contract';
import type { PrintedLabel } from '../../print/labelSheets';

/** It shows no code to type, since a typed code proves no visit. */
export const printedLabel = ({ qr_value = '', name }: Checkpoint, siteName: string): PrintedLabel => ({
  content: qr_value,
  title: name,
  place: siteName,
});
