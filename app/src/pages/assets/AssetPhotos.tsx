import type { Photo } from '@keyround/core/photos/contract';
import { Card } from '../../components/Card';
import { useTexts } from '../../i18n/useTexts';
import { useSendPhoto } from '../../services/photos';
import { useWrite } from '../../services/useWrite';
import { useCan } from '../../session/useSession';
import { PhotoGrid } from '../photos/PhotoGrid';

export function AssetPhotos({ id, photos }: { id: string; photos: Photo[] }) {
  const t = useTexts('photos');
  const mayManage = useCan('assets.manage');
  const write = useWrite();
  const sendPhoto = useSendPhoto();
  if (photos.length === 0 && !mayManage) return null;
  return (
    <Card title={t('photos')}>
      <PhotoGrid
        photos={photos}
        onAdd={mayManage && ((photo) => sendPhoto('addAssetPhoto', id, photo))}
        onRemove={mayManage && ((photo_id) => write('removeAssetPhoto', { id, photo_id }))}
      />
    </Card>
  );
}
