import { requestEndpoints } from '@keyround/core/requests/contract';
import type { ListedRequest } from '@keyround/core/requests/records';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import { useState } from 'react';
import { Menu, MenuItem } from '../../../components/detail/Menu';
import { FormSheet } from '../../../components/form/FormSheet';
import { NoteSheet } from '../../../components/form/NoteSheet';
import { SelectField } from '../../../components/form/SelectField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { useOptionSheet } from '../../../components/sheet/useOptionSheet';
import { useTexts } from '../../../i18n/useTexts';
import { useListOptions } from '../../../services/useListOptions';
import { useRead } from '../../../services/useRead';
import { useAction, useWrite } from '../../../services/useWrite';
import { EditSheet } from '../EditSheet';
import { useRequestEditing } from '../useRequestEditing';
import { useRequestWords } from '../useRequestWords';
import { useAttach } from './useAttach';

type Props = { request: ListedRequest };

export function TriageMenu({ request }: Props) {
  const t = useTexts('requests');
  const common = useTexts('common');
  const write = useWrite();
  const [sheet, setSheet] = useState<'attach' | 'edit' | 'reject' | null>(null);
  const close = () => setSheet(null);
  const editing = useRequestEditing(request.id);
  return (
    <>
      <Menu>
        <MenuItem icon={Link21} label={t('attach')} onPress={() => setSheet('attach')} />
        <CategoryItem request={request} />
        {request.channel === 'phone' && (
          <MenuItem icon={Edit2} label={t('edit')} onPress={() => setSheet('edit')} />
        )}
        <MenuItem icon={CloseCircle} label={t('reject')} tone="danger" onPress={() => setSheet('reject')} />
      </Menu>
      {sheet === 'attach' && <AttachSheet request={request} onClose={close} />}
      {sheet === 'edit' && <EditSheet {...editing} request={request} onClose={close} />}
      {sheet === 'reject' && (
        <NoteSheet
          title={t('reject')}
          message={t('reject.prompt')}
          name="reason"
          label={common('reason')}
          submitLabel={t('reject')}
          destructive
          onSubmit={(reason) => write('rejectRequest', { id: request.id, reason })}
          onClose={close}
        />
      )}
    </>
  );
}

function CategoryItem({ request }: Props) {
  const t = useTexts('requests');
  const words = useRequestWords();
  const write = useWrite();
  const change = useAction((category: string) => write('editRequest', { id: request.id, category }));
  const { open, sheet } = useOptionSheet({
    title: t('category'),
    options: useRead('getRequestCategories', {}).data?.names.map(words.category) ?? [],
    chosen: [request.category],
    onPick: change.run,
  });
  return (
    <>
      <MenuItem
        icon={Tag}
        label={t('category')}
        value={words.category(request.category).label}
        onPress={open}
      />
      {sheet}
    </>
  );
}

function AttachSheet({ request, onClose }: Props & { onClose: () => void }) {
  const t = useTexts('requests');
  const attach = useAttach(request.id);
  const orders = useListOptions('listWorkOrders', { open: true, site_id: request.site_id }, (order) => ({
    value: order.id,
    label: order.title,
    meta: [`#${order.number}`, order.assignee_name],
  }));
  const form = useSubmitForm({
    schema: requestEndpoints.attachRequest.input,
    defaults: {},
    onSubmit: ({ work_order_id }) => attach(work_order_id).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('attach')}
      message={t('attach.prompt')}
      submitLabel={t('attach.short')}
      onClose={onClose}
    >
      <SelectField form={form} name="work_order_id" label={t('attach.order')} options={orders} />
    </FormSheet>
  );
}
