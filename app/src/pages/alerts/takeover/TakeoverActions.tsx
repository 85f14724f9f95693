import type { Alert } from '@keyround/core/alerts/contract';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useTexts } from '../../../i18n/useTexts';
import { space } from '../../../theme/measures';
import { useAnswer } from '../useAnswer';
import type { TakeoverControl } from './useTakeover';

type Props = { alert: Alert; control: TakeoverControl };

export function TakeoverActions({ alert, control }: Props) {
  const t = useTexts('alerts');
  const { acknowledge, failure, resolve, sheet } = useAnswer(alert);
  const back = { label: t('backToApp'), onPress: control.close };

  function mainAction() {
    if (alert.status === 'active') return { ...acknowledge, icon: TickCircle, color: 'danger' as const };
    const [next] = control.ringing;
    if (!next) return back;
    // The next one is shown on request, or a double tap would acknowledge an alert that nobody has read.
    const label = t('next', { name: next.sender.name });
    return { label, icon: ArrowRight2, color: 'danger' as const, onPress: () => control.choose(next.id) };
  }

  return (
    <View style={styles.actions}>
      {failure && <Banner tone="danger" title={t('notAcknowledged')} message={failure} action={back} />}
      <Button {...mainAction()} variant="quiet" />
      <Button {...resolve} variant="link" color="onMain" compact={false} />
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.tight, paddingTop: space.small } });
