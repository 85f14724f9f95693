import type { WorkOrder } from '@keyround/core/workOrders/records';
import { isClosed } from '@keyround/core/workOrders/transitions';
import { Card } from '../../../components/Card';
import { useTexts } from '../../../i18n/useTexts';
import { useWrite } from '../../../services/useWrite';
import { useAddOrderPhoto } from '../../../services/workOrders';
import { useCan } from '../../../session/useSession';
import { PhotoGrid } from '../../photos/PhotoGrid';

export function OrderPhotos({ order: { id, photos, status } }: { order: WorkOrder }) {
  const t = useTexts('photos');
  const addPhoto = useAddOrderPhoto();
  const write = useWrite();
  const manages = useCan('work_orders.manage');
  if (isClosed(status) && photos.length === 0) return null;
  return (
    <Card title={t('photos')}>
      <PhotoGrid
        photos={photos}
        ownerId={id}
        onAdd={!isClosed(status) && addPhoto('addWorkOrderPhoto', id)}
        onRemove={manages && ((photo_id) => write('removeWorkOrderPhoto', { id, photo_id }))}
      />
    </Card>
  );
}
