import type { Alert } from '@keyround/core/alerts/contract';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/useTexts';
import { height, radius, space } from '../../../theme/measures';
import { makeStyles, useTheme } from '../../../theme/useTheme';
import { useAnswer } from '../useAnswer';
import type { TakeoverControl } from './useTakeover';

type Props = { alert: Alert; control: TakeoverControl };

export function TakeoverActions({ alert, control }: Props) {
  const styles = useStyles();
  const { inks } = useTheme();
  const t = useTexts('alerts');
  const { acknowledge, failure, resolve, sheet } = useAnswer(alert);
  const back = { label: t('backToApp'), onPress: control.close };

  function mainAction() {
    if (alert.status === 'active') return { ...acknowledge, icon: TickCircle, ink: 'danger' as const };
    const [next] = control.ringing;
    if (!next) return { ...back, icon: ArrowRight2, ink: 'text' as const };
    // The next one is shown on request, or a double tap would acknowledge an alert that nobody has read.
    const label = t('next', { name: next.sender.name });
    return { label, icon: ArrowRight2, ink: 'danger' as const, onPress: () => control.choose(next.id) };
  }

  const { label, icon, ink, onPress } = mainAction();
  return (
    <View style={styles.actions}>
      {failure && <Banner tone="danger" title={t('notAcknowledged')} message={failure} action={back} />}
      <Tappable onPress={onPress} aria-busy={acknowledge.busy} style={styles.main}>
        <Text variant="action" color={ink} fill>
          {label}
        </Text>
        {acknowledge.busy ? (
          <ActivityIndicator aria-hidden color={inks[ink]} />
        ) : (
          <Icon icon={icon} color={ink} filled={icon === TickCircle} />
        )}
      </Tappable>
      <Button {...resolve} variant="link" color="onMain" compact={false} />
      {sheet}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  actions: { gap: space.tight, paddingTop: space.small },
  main: {
    minHeight: height.action,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: 18,
    paddingVertical: space.small,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
