import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill, type PillProps } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import type { Photo } from '../../domain/photo';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import type { NewPhoto } from '../../services/photos';
import { height, radius, space } from '../../theme/measures';
import { makeStyles, useTheme } from '../../theme/useTheme';
import { PhotoCamera } from './PhotoCamera';
import { PhotoViewer, type ShownPhoto } from './PhotoViewer';
import { Picture } from './Picture';

type Props = {
  photos: readonly (ShownPhoto & { pill?: PillProps })[];
  limit: number;
  onAdd?: (photo: NewPhoto) => unknown;
  /** Puts a cross on each tile, where taking a photo out loses nothing that was saved. */
  crosses?: boolean;
};

const TILE_PT = 104;
/** Narrow enough for three across in a card on most phones. */
const GAP_PT = 5;

/** Squares that open the viewer, then dashed ones that add from the camera and the library. */
export function PhotoTiles({ photos, limit, onAdd, crosses }: Props) {
  const t = useTexts('photos');
  const styles = useStyles();
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <View style={styles.tiles}>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Tappable
            aria-label={[t('numbered', { number: index + 1, total: photos.length }), photo.pill?.label ?? []]
              .flat()
              .join(', ')}
            onPress={() => setOpenId(photo.id)}
            style={[styles.tile, styles.filled]}
          >
            <Picture photo={photo} />
            {photo.pill && (
              <View style={styles.pill}>
                <Pill {...photo.pill} />
              </View>
            )}
          </Tappable>
          {crosses && photo.onRemove && (
            <Tappable
              aria-label={t('removeNumbered', { number: index + 1 })}
              onPress={photo.onRemove}
              style={styles.cross}
            >
              <View style={styles.disc}>
                <Icon icon={CloseCircle} color="onAccent" size={24} filled />
              </View>
            </Tappable>
          )}
        </View>
      ))}
      {onAdd && photos.length < limit && (
        <AddTiles room={limit - photos.length} onAdd={onAdd} stacked={photos.length > 0} />
      )}
      <PhotoViewer photos={photos} openId={openId} onOpen={setOpenId} />
    </View>
  );
}

type AddProps = {
  room: number;
  onAdd: (photo: NewPhoto) => unknown;
  /** Beside photos, the two share one square. */
  stacked: boolean;
};

function AddTiles({ room, onAdd, stacked }: AddProps) {
  const t = useTexts('photos');
  const styles = useStyles();
  const { inks } = useTheme();
  const { photoLibrary, newId } = useDevice();
  const [cameraOpen, setCameraOpen] = useState(false);
  const [busy, setBusy] = useState(false);

  async function add(photos: Photo[]) {
    setCameraOpen(false);
    setBusy(true);
    try {
      for (const { uri } of photos) await onAdd({ id: newId(), uri });
    } catch (error) {
      toast.failure(error);
    }
    setBusy(false);
  }

  if (busy) {
    return (
      <View style={[styles.tile, styles.dashed]}>
        <ActivityIndicator aria-label={t('adding')} color={inks.accent} />
      </View>
    );
  }
  const pick = () => void photoLibrary.pick(room).then(add, () => toast.warning(t('unreadable')));
  const sources = [
    { icon: Camera, label: t('take'), onPress: () => setCameraOpen(true) },
    { icon: Gallery, label: t('choose'), onPress: pick },
  ];
  return (
    <>
      <View style={[styles.sources, !stacked && styles.tiles]}>
        {sources.map(({ icon, label, onPress }) => (
          <Tappable
            key={label}
            onPress={onPress}
            style={[styles.tile, styles.dashed, stacked && styles.half]}
          >
            <Icon icon={icon} color="accent" size={stacked ? 18 : 24} />
            <Text variant="label" color="accent" align="center" maxFontSizeMultiplier={stacked ? 1 : 1.3}>
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
      {cameraOpen && (
        <PhotoCamera onPhoto={(photo) => void add([photo])} onClose={() => setCameraOpen(false)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP_PT },
  sources: { gap: GAP_PT },
  tile: { width: TILE_PT, height: TILE_PT, borderRadius: radius.card, overflow: 'hidden' },
  filled: { backgroundColor: colors.field },
  dashed: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    padding: space.tight,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  half: { height: (TILE_PT - GAP_PT) / 2, gap: 0, padding: 0, borderRadius: radius.well },
  pill: { position: 'absolute', left: 6, right: 6, bottom: 6 },
  cross: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: height.touch,
    height: height.touch,
    alignItems: 'flex-end',
    padding: 6,
  },
  disc: { borderRadius: radius.round, backgroundColor: colors.paper },
}));
