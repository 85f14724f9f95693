import { siteSorts } from '@keyround/core/sites/contract';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import { Chip } from '../../components/Chip';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useToggle } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { usePages } from '../../services/useRead';
import { zoneName } from '../../utils/zoneName';
import { CatalogueScreen } from '../CatalogueScreen';

export function SitesScreen() {
  const t = useTexts('sites');
  const common = useTexts('common');
  const format = useFormat();
  const [{ q, archived }] = useParams<'Sites'>();
  const onlyArchived = useToggle('archived');
  const { order, sortable } = useSort(siteSorts);
  const sites = usePages('listSites', { q, archived, ...order });

  return (
    <CatalogueScreen
      texts="sites"
      subtitle={t('subtitle')}
      icon={Buildings}
      query={sites}
      onCreate={() => go('NewSite')}
      chips={<Chip label={t('archived')} {...onlyArchived} />}
      row={(site) => ({
        title: site.name,
        icon: Buildings,
        meta: [format.metres(site.radius_m), site.address_note],
        pill: site.selfie_required && { label: t('selfie') },
      })}
      {...sortable}
      columns={[
        { label: common('name'), sortKey: 'name', cell: (site) => site.name },
        { label: t('addressNote'), cell: (site) => site.address_note, flex: 2 },
        { label: t('timeZone'), sortKey: 'timezone', cell: (site) => zoneName(site.timezone) },
        {
          label: t('radius'),
          sortKey: 'radius_m',
          cell: (site) => format.metres(site.radius_m),
          align: 'right',
        },
      ]}
      onOpen={({ id }) => go('SiteEditor', { id })}
    />
  );
}
