import type { AssetStatus, AssetSummary } from '@keyround/core/assets/contract';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import { useTexts } from '../../i18n/useTexts';
import type { PrintedLabel } from '../../print/labelSheets';
import { useSites } from '../../services/sites';
import type { Tone } from '../../theme/palette';
import { joinMeta } from '../../utils/joinMeta';

export const assetTones: Record<AssetStatus, Tone> = {
  operational: 'good',
  needs_attention: 'warning',
  down: 'danger',
  retired: 'neutral',
};

/** How an asset appears in a row and on its label. */
export function useAssetLooks() {
  const t = useTexts('assets');
  const { nameOf } = useSites();
  return {
    rowOf: ({ name, status }: AssetSummary) => ({
      title: name,
      icon: Box,
      tone: status === 'operational' ? undefined : assetTones[status],
      pill: { label: t(`status.${status}`), tone: assetTones[status] },
    }),
    labelOf: (asset: AssetSummary & { label_url: string }): PrintedLabel => ({
      content: asset.label_url,
      title: asset.name,
      code: asset.code,
      place: joinMeta([nameOf(asset.site_id), asset.location]),
    }),
  };
}
