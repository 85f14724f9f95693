import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../../domain/device';
import type { LivePosition } from '../../../hooks/useLivePosition';
import { useOnReturn } from '../../../hooks/useOnReturn';

/** Whether the person shares only a rough position. They choose that at the prompt, or in the settings. */
export function useIsApproximate({ state }: LivePosition) {
  const { location } = useDevice();
  const [isApproximate, setApproximate] = useState(false);
  const check = useCallback(() => void location.isApproximate?.().then(setApproximate), [location]);
  useEffect(check, [check, state]);
  useOnReturn(check);
  return isApproximate;
}
