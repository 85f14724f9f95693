import type { Asset, AssetSummary } from '@keyround/core/assets/contract';
import { useWrite } from '../../services/useWrite';
import { useCan } from '../../session/useSession';
import { LabelCard } from '../tags/LabelCard';
import { LabelMenu } from '../tags/LabelMenu';
import { useAssetLooks } from './assetLooks';

type Props = { asset: AssetSummary & Partial<Asset> & { label_url: string } };

export function AssetLabel({ asset }: Props) {
  const mayManage = useCan('assets.manage');
  const write = useWrite();
  const { labelOf } = useAssetLooks();
  const { id } = asset;
  return (
    <>
      <LabelCard label={labelOf(asset)} />
      {mayManage && (
        <LabelMenu
          bound={asset}
          onBind={(changes) => write('editAsset', { id, ...changes })}
          onReplace={() => write('replaceAssetLabel', { id })}
        />
      )}
    </>
  );
}
