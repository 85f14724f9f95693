import { ConfirmHost } from './confirm';
import { ToastHost } from './ToastHost';

/** Draws `confirm` and `toast`. Mounted once, after the navigators. */
export function FeedbackHost() {
  return (
    <>
      <ConfirmHost />
      <ToastHost position="bottom" />
    </>
  );
}
