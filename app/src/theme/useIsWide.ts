import { useWindowDimensions } from 'react-native';
import { WIDE_FROM_PT } from './measures';

/** Whether there is room for the side bar, tables and two columns. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM_PT;
