import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { NotLoaded } from '../../components/states/QueryState';
import { useStoredPicture, type PhotoSource } from '../../services/photos';
import { useTheme } from '../../theme/useTheme';

type Props = {
  photo: PhotoSource;
  /** Shows all of it, under this name. Otherwise it is cropped to fill a tile, which carries the name. */
  wholeAs?: string;
};

/** Fills its parent. */
export function Picture({ photo, wholeAs }: Props) {
  if (!photo.uri) return <StoredPicture photo={photo} wholeAs={wholeAs} />;
  return (
    <Image
      source={{ uri: photo.uri }}
      accessibilityLabel={wholeAs}
      resizeMode={wholeAs ? 'contain' : 'cover'}
      style={StyleSheet.absoluteFill}
    />
  );
}

function StoredPicture({ photo, wholeAs }: Props) {
  const { inks } = useTheme();
  const picture = useStoredPicture(photo);
  if (picture.data) return <Picture photo={{ ...photo, uri: picture.data }} wholeAs={wholeAs} />;
  if (wholeAs) return <NotLoaded query={picture} />;
  return (
    <View aria-hidden style={styles.centre}>
      {picture.isFetching ? (
        <ActivityIndicator color={inks.secondary} />
      ) : (
        <Icon icon={GallerySlash} size={24} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
