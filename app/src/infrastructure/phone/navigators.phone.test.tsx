import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { go, goBack, navigationRef, TOP, useParams } from '../../routes/navigate';
import { navigators } from './navigators';

const { Stack, Tabs } = navigators;
const bare = { headerShown: false };
const Body = () => <Text>Showing {useParams()[0].id ?? 'all'}</Text>;
const titled = ({ route, children }) => (
  <>
    <Text role="heading">{route.name}</Text>
    {children}
  </>
);

const Top = () => (
  <Tabs.Navigator
    backBehavior="history"
    screenOptions={bare}
    tabBar={({ state }) => <Text>Tab {state.index + 1}</Text>}
  >
    <Tabs.Screen name="Today" component={Body} layout={titled} />
    <Tabs.Screen name="WorkOrders" component={Body} layout={titled} />
  </Tabs.Navigator>
);

it('moves between tabs and records, and back the same way', () => {
  jest.useFakeTimers();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={bare}>
        <Stack.Screen name={TOP} component={Top} />
        <Stack.Screen name="WorkOrder" component={Body} layout={titled} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const expectInFront = (name) => expect(screen.getByRole('heading')).toHaveTextContent(name);

  act(() => go('WorkOrders'));
  expectInFront('WorkOrders');
  expect(screen.getByText('Tab 2')).toBeOnTheScreen();

  act(() => go('WorkOrder', { id: '7' }));
  expectInFront('WorkOrder');
  expect(screen.getByText('Showing 7')).toBeOnTheScreen();

  act(() => go('Today'));
  expectInFront('Today');
  act(goBack);
  expectInFront('WorkOrders');
});
