import type { NavigationState } from '@react-navigation/native';
import type { ComponentType, JSXElementConstructor, ReactElement, ReactNode } from 'react';

type ScreenProps = {
  name: string;
  component: ComponentType;
  getId?: (route: { params?: { id?: string } }) => string | undefined;
  layout?: (screen: { route: { name: string }; children: ReactNode }) => ReactElement;
};

interface Navigator<Props> {
  Navigator: JSXElementConstructor<Props & { screenOptions: { headerShown: false }; children: ReactNode }>;
  Screen: (props: ScreenProps) => null;
}

export interface TabsProps {
  backBehavior: 'history';
  tabBar: (tabs: { state: NavigationState }) => ReactNode;
}

/** React Navigation's navigators, as far as the app uses them. */
export interface Navigators {
  Stack: Navigator<object>;
  Tabs: Navigator<TabsProps>;
}
