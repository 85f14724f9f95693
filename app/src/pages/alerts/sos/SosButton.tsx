import { useEffect, useState, type KeyboardEvent, type MouseEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { confirm } from '../../../feedback/confirm';
import { useTexts } from '../../../i18n/useTexts';
import { height, radius, space } from '../../../theme/measures';
import { makeStyles, useTheme } from '../../../theme/useTheme';
import { useHold } from './useHold';
import { useHoldProgress } from './useHoldProgress';

type Props = { onSend: () => void; onInterrupted: (sinceMs: number) => void };

const HINT_MS = 2500;
/** Wide enough to be seen around a thumb. */
const RING_PT = 80;
const RING_STROKE_PT = 7;

/** A screen reader can only activate a control, not hold it, so there a question takes the place of the hold. */
const activation = (ask: () => void): object =>
  Platform.OS === 'web'
    ? {
        onClick({ detail, buttons, nativeEvent }: MouseEvent<Element, PointerEvent>) {
          const byNoPointer = detail === 0 || buttons !== 0 || nativeEvent.pointerType === '';
          if (byNoPointer) ask();
        },
        // A key is held like a finger. It must not click, and the gesture takes each repeat for a new press.
        onKeyDownCapture(event: KeyboardEvent) {
          if (event.key !== ' ' && event.key !== 'Enter') return;
          event.preventDefault();
          if (event.repeat) event.stopPropagation();
        },
      }
    : {
        accessible: true,
        accessibilityActions: [{ name: 'activate' }],
        onAccessibilityAction: ask,
        onAccessibilityTap: ask,
      };

export function SosButton({ onSend, onInterrupted }: Props) {
  const styles = useStyles();
  const t = useTexts('alerts');
  const [earlyReleases, setEarlyReleases] = useState(0);
  const { gesture, sinceMs } = useHold({
    onComplete: onSend,
    onLetGo: () => setEarlyReleases((count) => count + 1),
    onInterrupted,
  });
  useEffect(() => {
    const timer = setTimeout(() => setEarlyReleases(0), HINT_MS);
    return () => clearTimeout(timer);
  }, [earlyReleases]);

  async function ask() {
    const question = { title: t('ask.title'), message: t('ask.message'), confirmLabel: t('ask.send') };
    if (await confirm({ ...question, destructive: true })) onSend();
  }

  return (
    <View>
      {sinceMs === null ? (
        earlyReleases > 0 && <Hint text={t('hold.notSent')} />
      ) : (
        <HoldProgress sinceMs={sinceMs} />
      )}
      <GestureDetector gesture={gesture}>
        <View
          role="button"
          aria-label={t('hold.label')}
          tabIndex={0}
          style={styles.target}
          {...activation(() => void ask())}
        >
          <View style={[StyleSheet.absoluteFill, styles.halo]} />
          <View style={styles.disc}>
            <Text variant="value" color="onMain" maxFontSizeMultiplier={1.2}>
              {t('sos')}
            </Text>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

function HoldProgress({ sinceMs }: { sinceMs: number }) {
  const t = useTexts('alerts');
  const { share, seconds } = useHoldProgress(sinceMs);
  return (
    <>
      <Hint text={t('hold.keep', { seconds })} />
      <FillingRing share={share} />
    </>
  );
}

function Hint({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.hintRoom}>
      <Text variant="value" color="onMain" evenDigits maxFontSizeMultiplier={1.3} style={styles.hint}>
        {text}
      </Text>
    </View>
  );
}

function FillingRing({ share }: { share: number }) {
  const styles = useStyles();
  const { fills } = useTheme();
  const middle = RING_PT / 2;
  const r = middle - RING_STROKE_PT / 2;
  const around = 2 * Math.PI * r;
  const circle = {
    cx: middle,
    cy: middle,
    r,
    fill: 'none',
    stroke: fills.danger,
    strokeWidth: RING_STROKE_PT,
  };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_PT} height={RING_PT}>
        <Circle {...circle} opacity={0.2} />
        <Circle {...circle} strokeDasharray={[share * around, around]} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const RING_OVERHANG_PT = (RING_PT - height.action) / 2;

const useStyles = makeStyles(({ colors }) => ({
  target: {
    width: height.action,
    height: height.action,
    padding: space.tight,
    borderRadius: radius.round,
    outlineColor: colors.accent,
    cursor: 'pointer',
  },
  halo: { borderRadius: radius.round, backgroundColor: colors.alarm, opacity: 0.22 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.alarm,
  },
  ring: {
    position: 'absolute',
    top: -RING_OVERHANG_PT,
    left: -RING_OVERHANG_PT,
    pointerEvents: 'none',
    transform: [{ rotate: '-90deg' }],
  },
  hintRoom: {
    position: 'absolute',
    right: height.action + RING_OVERHANG_PT + space.tight,
    width: 220,
    height: height.action,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.alarm,
  },
}));
