import Stop from 'iconsax-react-nativejs/dist/esm/Stop';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { height } from '../../../theme/measures';

type Props = { label: string; checked: boolean; onPress: () => void };

export function RowCheckbox({ label, checked, onPress }: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.target}
    >
      <Icon
        icon={checked ? TickSquare : Stop}
        color={checked ? 'accent' : 'secondary'}
        size={28}
        filled={checked}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: height.touch, height: height.touch, alignItems: 'center', justifyContent: 'center' },
});
