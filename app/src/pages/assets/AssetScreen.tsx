import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { Columns } from '../../components/detail/Columns';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useAsset } from '../../services/assets';
import { useSites } from '../../services/sites';
import { useCan, useSession } from '../../session/useSession';
import { AssetThreads } from '../incidents/faults/Thread';
import { AssetWork, LogWorkButton } from '../workOrders/asset/AssetWork';
import { AssetFacts } from './AssetFacts';
import { AssetLabel } from './AssetLabel';
import { AssetPhotos } from './AssetPhotos';

export function AssetScreen() {
  const t = useTexts('assets');
  const { cache } = useSession();
  const { nameOf } = useSites();
  const mayManage = useCan('assets.manage');
  const [{ id }] = useParams<'Asset'>();
  const query = useAsset(id);
  return (
    <Screen
      title={query.data?.code ?? t('asset')}
      subtitle={nameOf(query.data?.site_id)}
      width="wide"
      onRefresh={() => cache.refresh(['asset', 'work_order'])}
      footer={query.data && <LogWorkButton asset={query.data} />}
      actions={
        mayManage &&
        query.data && <RoundButton icon={Edit2} label={t('edit')} onPress={() => go('AssetEditor', { id })} />
      }
    >
      <QueryState query={query}>
        {(asset) => (
          <Columns
            aside={
              <AfterFirstFrame>
                {asset.photos && <AssetPhotos id={id} photos={asset.photos} />}
                {asset.label_url && <AssetLabel asset={{ ...asset, label_url: asset.label_url }} />}
              </AfterFirstFrame>
            }
          >
            <AssetFacts asset={asset} />
            <AfterFirstFrame>
              <AssetWork asset={asset} />
              <AssetThreads assetId={id} />
            </AfterFirstFrame>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
