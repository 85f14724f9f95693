import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollDirection } from '../../hooks/useScrollDirection';
import { contentWidth, height, space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';
import { Columns } from '../detail/Columns';
import { Reveal } from '../Reveal';
import { Backdrop } from './Backdrop';
import { FootRoomContext, ScreenChromeContext } from './chrome';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';

export type ScreenProps = HeaderProps & {
  /** Off for a screen whose content scrolls by itself, such as a `PagedList`. */
  scroll?: boolean;
  /**
   * `readable` where the screen scrolls and `full` where it doesn't, unless given. `wide` is for `Columns`.
   * `narrow` with no title centres the content, as on sign-in.
   */
  width?: keyof typeof contentWidth;
  onRefresh?: () => unknown;
  /** The main action, docked at the foot. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** Keeps a focused field above the docked button, with its error in sight. */
const ABOVE_KEYBOARD_PT = 170;
/** The frame already shrinks for the keyboard, so the scroller adds no inset of its own. */
const noInset = { bottom: 0 };

export function Screen({
  scroll = true,
  width = scroll ? 'readable' : 'full',
  onRefresh,
  footer,
  children,
  ...header
}: ScreenProps) {
  const { banner, subNavigation, hasTabBar } = useContext(ScreenChromeContext);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollDirection = useScrollDirection();

  const column = [styles.column, isWide && styles.wideGutter, { maxWidth: contentWidth[width] }];
  const clearance = Math.max(insets.bottom, space.inset) + (hasTabBar ? height.tabBar + space.gap : 0);
  const isCover = width === 'narrow' && header.title === undefined;
  const footRoom = footer ? 0 : clearance;

  return (
    <View role="main" style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[column, styles.head, { paddingTop: insets.top + (isWide ? 26 : space.inset) }]}>
          <ScreenHeader {...header} />
          {banner}
          {subNavigation}
        </View>
        {scroll ? (
          <KeyboardAwareScrollView
            {...scrollDirection}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            enableResetScrollToCoords={false}
            extraHeight={ABOVE_KEYBOARD_PT}
            contentInset={noInset}
            tabIndex={0}
            contentContainerStyle={isCover && styles.cover}
            style={isWide && footer ? styles.hugContent : styles.fill}
          >
            <Reveal style={[column, isCover && styles.airy, { paddingBottom: footRoom }]}>{children}</Reveal>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[column, styles.fill, { paddingBottom: footRoom }]}>
            <FootRoomContext value={footRoom}>{children}</FootRoomContext>
          </View>
        )}
        {footer ? (
          <View
            style={[
              column,
              styles.footer,
              isWide && width === 'full' && styles.underTable,
              { paddingBottom: clearance },
            ]}
          >
            {isWide && width === 'wide' ? <Columns aside={<View />}>{footer}</Columns> : footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In a tall window the footer follows short content, instead of sitting far below it.
  hugContent: { flexGrow: 0 },
  column: { width: '100%', alignSelf: 'center', gap: space.gap, paddingHorizontal: space.gutter },
  cover: { flexGrow: 1, justifyContent: 'center', paddingBottom: height.action },
  airy: { gap: space.section },
  wideGutter: { paddingHorizontal: 24 },
  head: { paddingBottom: space.gap },
  underTable: { maxWidth: contentWidth.narrow, alignSelf: 'flex-end' },
  footer: { gap: space.small, paddingTop: space.gap },
});
