import type { ListedRequest } from '@keyround/core/requests/records';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import { Button } from '../../../components/Button';
import { ShortList } from '../../../components/list/ShortList';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useAction } from '../../../services/useWrite';
import { useAttach } from './useAttach';

export function SimilarRequests({ request }: { request: ListedRequest }) {
  const t = useTexts('requests');
  const format = useFormat();
  const attach = useAction(useAttach(request.id));
  if (request.similar.length === 0) return null;
  return (
    <Section title={t('similar')}>
      <ShortList
        items={request.similar}
        row={({ description, location, created_at, work_order_id, work_order_number: number }) => ({
          title: description,
          icon: Copy,
          meta: [number === null ? format.ago(created_at) : t('order', { number }), location],
          trailing: work_order_id && (
            <Button
              label={t('attach.short')}
              aria-label={t('attach.to', { number: number ?? '' })}
              variant="link"
              busy={attach.busy}
              onPress={() => attach.run(work_order_id)}
            />
          ),
        })}
        onOpen={({ id }) => go('Request', { id })}
      />
    </Section>
  );
}
