import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTexts } from '../../i18n/useTexts';
import { height, space } from '../../theme/measures';
import { joinMeta, type Meta } from '../../utils/joinMeta';
import { RoundButton } from '../RoundButton';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { ScreenChromeContext } from './chrome';

export type HeaderProps = {
  title?: string;
  subtitle?: Meta;
  /** Round buttons at the right. */
  actions?: ReactNode;
  /** Replaces the shell's way back. */
  onBack?: () => void;
  /** The warmer title of a role's first screen. */
  home?: boolean;
};

const TITLE_LETTER_PT = 15;
const SMALL_PHONE_PT = 360;
const BUTTON_ROOM_PT = height.touch + space.gap;
const SOS_ROOM_PT = height.action + space.gap;

export function ScreenHeader({ title, subtitle, actions, onBack, home }: HeaderProps) {
  const t = useTexts('common');
  const { width } = useWindowDimensions();
  const chrome = useContext(ScreenChromeContext);
  const goBack = onBack ?? chrome.onBack;
  if (title === undefined && !goBack) return null;

  const leading = goBack ? (
    <RoundButton icon={ArrowLeft2} label={t('back')} onPress={goBack} />
  ) : (
    chrome.leading
  );
  // Estimated rather than measured, so that the title doesn't change size after it is drawn.
  const buttonsPt = [leading, actions].filter(Boolean).length * BUTTON_ROOM_PT;
  const roomPt = width - 2 * space.gutter - buttonsPt - (chrome.trailing ? SOS_ROOM_PT : 0);
  const isTight = width < SMALL_PHONE_PT || (title ?? '').length * TITLE_LETTER_PT > roomPt;
  const sentence = joinMeta(subtitle);

  return (
    <View style={styles.header}>
      {leading}
      <Stack gap="none" fill>
        {title ? (
          <Text
            variant={isTight ? 'compactTitle' : 'title'}
            color={home ? 'heading' : 'text'}
            heading={1}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : null}
        {sentence ? (
          <Text variant="meta" numberOfLines={2}>
            {sentence}
          </Text>
        ) : null}
      </Stack>
      <Row gap="small">
        {actions}
        {chrome.trailing}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: height.field, flexDirection: 'row', alignItems: 'center', gap: space.gap },
});
