import { ConfirmHost } from '../../feedback/confirm';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

type Props = SheetFrameProps & { visible?: boolean };

/** A bottom sheet on a phone and a dialog when wide. Escape, Android's back and a tap outside close it. */
export function Sheet({ visible = true, children, ...frame }: Props) {
  if (!visible) return null;
  return (
    <SheetFrame {...frame}>
      {children}
      <ConfirmHost />
    </SheetFrame>
  );
}
