import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useCallback, useLayoutEffect, useRef, type ComponentType } from 'react';

/** A list words its rows afresh whenever its screen renders. This draws a row again only if that changed it. */
export function drawnOnChange<Props extends { onPress?: () => void }>(Row: ComponentType<Props>) {
  const Drawn: ComponentType<Props> = memo(Row, (before, now) => replaceEqualDeep(before, now) === before);
  return function RowWithSteadyPress(props: Props) {
    const latest = useRef(props.onPress);
    useLayoutEffect(() => {
      latest.current = props.onPress;
    });
    const press = useCallback(() => latest.current?.(), []);
    return <Drawn {...props} onPress={props.onPress && press} />;
  };
}
