import type { Labels } from '@keyround/core/tags/labelValue';
import Barcode from 'iconsax-react-nativejs/dist/esm/Barcode';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import TagCross from 'iconsax-react-nativejs/dist/esm/TagCross';
import Wifi from 'iconsax-react-nativejs/dist/esm/Wifi';
import { useState } from 'react';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { confirm } from '../../feedback/confirm';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useAction } from '../../services/useWrite';
import { BindNfcSheet } from './BindNfcSheet';

type Bound = Partial<Pick<Labels, 'barcode' | 'nfc_uid'>>;

type Props = {
  /** The asset or checkpoint. */
  bound: Bound;
  /** Its PATCH. */
  onBind: (changes: Bound) => Promise<unknown>;
  onReplace: () => Promise<unknown>;
};

/** What an admin does to the labels of an asset or checkpoint. */
export function LabelMenu({ bound, onBind, onReplace }: Props) {
  const t = useTexts('tags');
  const [binding, setBinding] = useState(false);

  const replace = useAction(async () => {
    const question = { title: t('replace.title'), message: t('replace.message'), confirmLabel: t('replace') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await onReplace();
    toast.success(t('replaced'));
  });
  const unbind = useAction(async (field: keyof Bound) => {
    const question = {
      title: t('unbind.title', { value: bound[field] ?? '' }),
      message: t('unbind.message'),
      confirmLabel: t(`unbind.${field}`),
    };
    if (await confirm({ ...question, destructive: true })) await onBind({ [field]: null });
  });

  return (
    <>
      <Menu>
        <MenuItem label={t('bindNfc')} icon={Wifi} onPress={() => setBinding(true)} />
        {bound.nfc_uid ? (
          <MenuItem label={t('unbind.nfc_uid')} icon={TagCross} onPress={() => unbind.run('nfc_uid')} />
        ) : null}
        {bound.barcode ? (
          <MenuItem label={t('unbind.barcode')} icon={Barcode} onPress={() => unbind.run('barcode')} />
        ) : null}
        <MenuItem label={t('replace')} icon={Refresh2} tone="danger" onPress={replace.run} />
      </Menu>
      {binding && (
        <BindNfcSheet replaces={Boolean(bound.nfc_uid)} onBind={onBind} onClose={() => setBinding(false)} />
      )}
    </>
  );
}
