import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Navigators } from '../../domain/navigators';

export const navigators: Navigators = {
  Stack: createNativeStackNavigator(),
  Tabs: createBottomTabNavigator(),
};
