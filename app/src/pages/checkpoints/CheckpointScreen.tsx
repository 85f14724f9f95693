import type { Checkpoint } from '@keyround/core/checkpoints/contract';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import Wifi from 'iconsax-react-nativejs/dist/esm/Wifi';
import { Banner } from '../../components/Banner';
import { Columns } from '../../components/detail/Columns';
import { Fact } from '../../components/detail/Fact';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { usePages, useRead } from '../../services/useRead';
import { useWrite } from '../../services/useWrite';
import { useCan } from '../../session/useSession';
import { ArchiveItem } from '../ArchiveItem';
import { LabelCard } from '../tags/LabelCard';
import { LabelMenu } from '../tags/LabelMenu';
import { printedLabel } from './printedLabel';

type Props = { checkpoint: Checkpoint };

const MAP_HEIGHT_PT = 220;

export function CheckpointScreen() {
  const t = useTexts('checkpoints');
  const [{ id }] = useParams<'Checkpoint'>();
  const query = useRead('getCheckpoint', { id });
  const siteName = useSites().nameOf(query.data?.site_id);
  const mayEdit = useCan('routes.manage');
  const edit = () => go('CheckpointEditor', { id });
  return (
    <Screen
      title={t('checkpoint')}
      subtitle={siteName}
      width="wide"
      onRefresh={query.refetch}
      actions={mayEdit && <RoundButton icon={Edit2} label={t('edit')} onPress={edit} />}
    >
      <QueryState query={query}>
        {(checkpoint) => (
          <Columns
            aside={
              <>
                {checkpoint.qr_value ? <LabelCard label={printedLabel(checkpoint, siteName)} /> : null}
                {mayEdit && <AdminActions checkpoint={checkpoint} />}
              </>
            }
          >
            <Place checkpoint={checkpoint} />
            <ItsRoutes checkpoint={checkpoint} />
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}

function Place({ checkpoint: { id, site_id, name, lat, lng, instruction, archived, nfc_uid } }: Props) {
  const t = useTexts('checkpoints');
  const { Map } = useDevice();
  const site = useSites().byId(site_id);
  return (
    <SummaryCard icon={Location} title={name} pill={archived && { label: t('isArchived') }}>
      {instruction ? <Text selectable>{instruction}</Text> : null}
      <Map
        accessibilityLabel={t('map')}
        height={MAP_HEIGHT_PT}
        fence={site}
        pins={[{ id, lat, lng, tone: 'good' }]}
      />
      <Fact icon={Wifi} label={t('nfc')} value={nfc_uid} />
    </SummaryCard>
  );
}

function ItsRoutes({ checkpoint }: Props) {
  const t = useTexts('checkpoints');
  const routes = usePages('listRoutes', { checkpoint_id: checkpoint.id }).data;
  if (!routes || checkpoint.archived) return null;
  if (routes.length === 0) return <Banner tone="neutral" message={t('noRoute')} />;
  return (
    <Menu title={t('routes')}>
      {routes.map(({ id, name }) => (
        <MenuItem key={id} icon={Map1} label={name} onPress={() => go('Route', { id })} />
      ))}
    </Menu>
  );
}

function AdminActions({ checkpoint }: Props) {
  const { id } = checkpoint;
  const write = useWrite();
  return (
    <>
      <LabelMenu
        bound={checkpoint}
        onBind={(changes) => write('editCheckpoint', { id, ...changes })}
        onReplace={() => write('replaceCheckpointLabel', { id })}
      />
      <Menu>
        <ArchiveItem
          texts="checkpoints"
          record={checkpoint}
          save={(archived) => write('editCheckpoint', { id, archived })}
        />
      </Menu>
    </>
  );
}
