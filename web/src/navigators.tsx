// React Navigation's routers, under a view of our own. In a browser its stack discards the layout of what it covers,
// and its tabs restyle all of a screen on each return. Here a covered screen keeps both, and needs only to be painted.
import type { Navigators, TabsProps } from '@keyround/app/src/domain/navigators';
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type CSSProperties, type ReactNode } from 'react';

type PileProps = {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Partial<Record<string, { render(): ReactNode }>>;
  /** A screen is mounted only when it first comes to the front. */
  lazy: boolean;
};

function StackNavigator(props: { children: ReactNode }) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(<Pile state={state} descriptors={descriptors} lazy={false} />);
}

function TabNavigator({ tabBar, ...props }: TabsProps & { children: ReactNode }) {
  const { state, descriptors, render } = useNavigationBuilder(TabRouter, props);
  return render(
    <>
      <Pile state={state} descriptors={descriptors} lazy />
      {tabBar({ state })}
    </>,
  );
}

function Pile({ state, descriptors, lazy }: PileProps) {
  return (
    <div style={whole}>
      {state.routes.map(({ key }, index) => (
        <Layer key={key} isInFront={index === state.index} lazy={lazy}>
          {descriptors[key]?.render()}
        </Layer>
      ))}
    </div>
  );
}

function Layer({ isInFront, lazy, children }: { isInFront: boolean; lazy: boolean; children: ReactNode }) {
  const [isMounted, setIsMounted] = useState(!lazy);
  if (isInFront && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <div aria-hidden={!isInFront} style={isInFront ? whole : covered}>
      {children}
    </div>
  );
}

const whole: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
/** Either way it is not painted, and the keyboard can't reach it. */
const covered: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...whole, contentVisibility: 'hidden', zIndex: -1 }
  : { ...whole, visibility: 'hidden' };

export const navigators = {
  Stack: createNavigatorFactory(StackNavigator)() as Navigators['Stack'],
  Tabs: createNavigatorFactory(TabNavigator)() as Navigators['Tabs'],
};
