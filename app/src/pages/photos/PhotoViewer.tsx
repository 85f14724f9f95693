import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import SearchZoomIn1 from 'iconsax-react-nativejs/dist/esm/SearchZoomIn1';
import SearchZoomOut1 from 'iconsax-react-nativejs/dist/esm/SearchZoomOut1';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { useTexts } from '../../i18n/useTexts';
import type { PhotoSource } from '../../services/photos';
import { Darkroom } from './Darkroom';
import { Picture } from './Picture';

export interface ShownPhoto extends PhotoSource {
  onRemove?: () => void;
}

type Props = { photos: readonly ShownPhoto[]; openId: string | null; onOpen: (id: string | null) => void };

const SWIPE_PT = 50;
const ZOOM = 2.5;

export function PhotoViewer({ photos, openId, onOpen }: Props) {
  const t = useTexts('photos');
  const common = useTexts('common');
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const swipeFromPt = useRef(0);
  const index = photos.findIndex(({ id }) => id === openId);
  const photo = photos[index];
  if (!photo) return null;

  const title = t('numbered', { number: index + 1, total: photos.length });
  const zoomed = zoomedId === photo.id;
  const picture = <Picture key={photo.id} photo={photo} wholeAs={title} />;
  function open(id: string | null) {
    setZoomedId(null);
    onOpen(id);
  }
  const step = (by: number) => open(photos.at((index + by) % photos.length)?.id ?? null);

  return (
    <Darkroom
      title={title}
      onClose={() => open(null)}
      actions={photo.onRemove && <RoundButton icon={Trash} label={t('remove')} onPress={photo.onRemove} />}
      controls={
        <>
          {photos.length > 1 && (
            <RoundButton icon={ArrowLeft2} label={common('previous')} onPress={() => step(-1)} />
          )}
          <RoundButton
            icon={zoomed ? SearchZoomOut1 : SearchZoomIn1}
            label={t(zoomed ? 'zoomOut' : 'zoomIn')}
            onPress={() => setZoomedId(zoomed ? null : photo.id)}
          />
          {photos.length > 1 && (
            <RoundButton icon={ArrowRight2} label={common('next')} onPress={() => step(1)} />
          )}
        </>
      }
    >
      {zoomed ? (
        <Magnified>{picture}</Magnified>
      ) : (
        <View
          style={styles.fill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => void (swipeFromPt.current = nativeEvent.pageX)}
          onResponderRelease={({ nativeEvent }) => {
            const leftwardPt = swipeFromPt.current - nativeEvent.pageX;
            if (Math.abs(leftwardPt) > SWIPE_PT) step(Math.sign(leftwardPt));
          }}
        >
          {picture}
        </View>
      )}
    </Darkroom>
  );
}

/** Larger than the screen, scrolled to its middle. */
function Magnified({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  function centre() {
    across.current?.scrollTo({ x: (width * (ZOOM - 1)) / 2, animated: false });
    down.current?.scrollTo({ y: (height * (ZOOM - 1)) / 2, animated: false });
  }
  return (
    <ScrollView ref={down} onContentSizeChange={centre}>
      <ScrollView ref={across} horizontal tabIndex={0}>
        <View style={{ width: width * ZOOM, height: height * ZOOM }}>
          <View style={styles.fill}>{children}</View>
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'center' },
});
