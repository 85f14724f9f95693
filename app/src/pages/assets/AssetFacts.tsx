import type { Asset, AssetSummary } from '@keyround/core/assets/contract';
import { HOUR_MS } from '@keyround/core/values/time';
import Barcode from 'iconsax-react-nativejs/dist/esm/Barcode';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Cpu from 'iconsax-react-nativejs/dist/esm/Cpu';
import Hashtag from 'iconsax-react-nativejs/dist/esm/Hashtag';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import Wifi from 'iconsax-react-nativejs/dist/esm/Wifi';
import { Banner } from '../../components/Banner';
import { Fact } from '../../components/detail/Fact';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { wallClock } from '../../utils/wallClock';
import { useAssetLooks } from './assetLooks';

export function AssetFacts({ asset }: { asset: AssetSummary & Partial<Asset> }) {
  const t = useTexts('assets');
  const tags = useTexts('tags');
  const format = useFormat();
  const { zoneOf } = useSites();
  const { rowOf } = useAssetLooks();
  const today = wallClock(useNow(HOUR_MS), zoneOf(asset.site_id)).date;
  const { status, edited_status = status, install_date, warranty_date } = asset;

  return (
    <SummaryCard {...rowOf(asset)} meta={asset.category || t('asset')}>
      {edited_status !== status && (
        <Banner message={t('heldDown', { status: t(`status.${edited_status}`) })} />
      )}
      <Fact icon={Location} label={t('location')} value={asset.location} />
      <Fact icon={Tag} label={t('maker')} value={asset.maker} />
      <Fact icon={Cpu} label={t('model')} value={asset.model} />
      <Fact icon={Hashtag} label={t('serial')} value={asset.serial} />
      <Fact icon={Calendar} label={t('installed')} value={install_date && format.date(install_date)} />
      {warranty_date && (
        <Fact
          icon={ShieldTick}
          label={t(warranty_date < today ? 'warrantyEnded' : 'warranty')}
          value={format.date(warranty_date)}
          color={warranty_date < today ? undefined : 'good'}
        />
      )}
      <Fact icon={Wifi} label={tags('nfcTag')} value={asset.nfc_uid} />
      <Fact icon={Barcode} label={tags('barcode')} value={asset.barcode} />
    </SummaryCard>
  );
}
