import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHost } from '../../feedback/ToastHost';
import { useTexts } from '../../i18n/useTexts';
import { height, radius, space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';
import { makeStyles } from '../../theme/useTheme';
import { Reveal } from '../Reveal';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { ForemostControl, ModalRoot } from './foremost';
import { StackedModal } from './StackedModal';

export type SheetFrameProps = {
  title: string;
  message?: string;
  onClose: () => void;
  /** Off for content that scrolls by itself. The sheet then keeps one height. */
  scroll?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
};

export function SheetFrame({ title, message, onClose, scroll = true, footer, children }: SheetFrameProps) {
  const styles = useStyles();
  const t = useTexts('common');
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const headerTop = insets.top + space.inset;
  const content = (
    <>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
    </>
  );

  return (
    <StackedModal transparent aria-label={title} onRequestClose={onClose}>
      <ModalRoot>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.stage,
            isWide && styles.centred,
            { paddingTop: headerTop + height.action + space.small },
          ]}
        >
          <Reveal risePt={0} style={StyleSheet.absoluteFill}>
            {/* Not a Pressable, which would be the first thing that the dialog focuses. */}
            <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
          </Reveal>
          <Reveal
            risePt={isWide ? 12 : 80}
            style={[
              styles.sheet,
              isWide && styles.dialog,
              !scroll && styles.tall,
              { paddingBottom: Math.max(insets.bottom, space.gutter) },
            ]}
          >
            <View style={styles.head}>
              <Text variant="cardTitle" heading={2} fill>
                {title}
              </Text>
              <RoundButton icon={CloseCircle} label={t('close')} variant="bare" onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {content}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.fill]}>{content}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Reveal>
        </KeyboardAvoidingView>
        <View style={[styles.corner, { top: headerTop }]}>
          <ForemostControl />
        </View>
        <ToastHost position="top" />
      </ModalRoot>
    </StackedModal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  corner: { position: 'absolute', right: space.gutter },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: 600,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  dialog: {
    maxWidth: 480,
    marginBottom: space.section,
    borderRadius: radius.sheet,
    boxShadow: `0 20px 60px ${colors.shadow}`,
  },
  tall: { height: 600 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.gap,
    paddingBottom: space.tight,
    paddingLeft: space.gutter,
    paddingRight: space.gutter - space.gap,
  },
  body: { gap: space.gap, paddingHorizontal: space.gutter },
  fill: { flex: 1 },
  footer: { gap: space.small, paddingTop: space.inset, paddingHorizontal: space.gutter },
}));
