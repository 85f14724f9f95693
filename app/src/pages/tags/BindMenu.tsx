import type { LabelOwner } from '@keyround/core/tags/contract';
import type { Scan } from '@keyround/core/tags/labelValue';
import AddSquare from 'iconsax-react-nativejs/dist/esm/AddSquare';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { useOptionSheet } from '../../components/sheet/useOptionSheet';
import { confirm } from '../../feedback/confirm';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { goInstead } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useListOptions } from '../../services/useListOptions';
import { useAction, useWrite } from '../../services/useWrite';
import { useSession } from '../../session/useSession';

type Target = Pick<LabelOwner, 'kind' | 'id'>;
type Props = { scan: Scan; onBound: (owner: Target) => void };

const endpoints = {
  asset: { read: 'getAsset', edit: 'editAsset' },
  checkpoint: { read: 'getCheckpoint', edit: 'editCheckpoint' },
} as const;

/** What an admin can do with a barcode or NFC tag that is not registered. */
export function BindMenu({ scan, onBound }: Props) {
  const t = useTexts('tags');
  const { api } = useSession();
  const { nameOf } = useSites();
  const write = useWrite();
  const field = scan.method === 'nfc' ? 'nfc_uid' : 'barcode';

  const bind = useAction(async ({ kind, id }: Target) => {
    const { name, [field]: value } = await api.call(endpoints[kind].read, { id });
    if (value) {
      const question = { title: t('bindTo.title', { name }), message: t('bindTo.replaces', { value }) };
      if (!(await confirm({ ...question, confirmLabel: t('bind'), destructive: true }))) return;
    }
    await write(endpoints[kind].edit, { id, [field]: scan.value });
    toast.success(t(`bound.${scan.method}`));
    onBound({ kind, id });
  });

  const assets = useOptionSheet({
    title: t('bindTo.asset'),
    options: useListOptions('listAssets', {}, ({ id, name, code, site_id }) => ({
      value: id,
      label: name,
      meta: [code, nameOf(site_id)],
    })),
    chosen: [],
    onPick: (id) => bind.run({ kind: 'asset', id }),
  });
  const checkpoints = useOptionSheet({
    title: t('bindTo.checkpoint'),
    options: useListOptions('listCheckpoints', {}, ({ id, name, site_id }) => ({
      value: id,
      label: name,
      meta: nameOf(site_id),
    })),
    chosen: [],
    onPick: (id) => bind.run({ kind: 'checkpoint', id }),
  });

  return (
    <>
      <Menu>
        <MenuItem label={t('bindTo.asset')} icon={Box} disabled={bind.busy} onPress={assets.open} />
        <MenuItem
          label={t('bindTo.checkpoint')}
          icon={Location}
          disabled={bind.busy}
          onPress={checkpoints.open}
        />
        <MenuItem
          label={t('bindTo.new')}
          icon={AddSquare}
          onPress={() => goInstead('NewAsset', { [field]: scan.value })}
        />
      </Menu>
      {assets.sheet}
      {checkpoints.sheet}
    </>
  );
}
