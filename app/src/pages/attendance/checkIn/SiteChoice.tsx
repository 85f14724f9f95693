import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import { MenuItem } from '../../../components/detail/Menu';
import { useOptionSheet } from '../../../components/sheet/useOptionSheet';
import { useTexts } from '../../../i18n/useTexts';
import { useParams } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';

/** For someone with several sites, whose fences may overlap. */
export function SiteChoice({ siteId }: { siteId: string | undefined }) {
  const t = useTexts('common');
  const { active } = useSites();
  const [, setParams] = useParams<'CheckIn'>();
  const { open, sheet, summary } = useOptionSheet({
    title: t('site'),
    options: active.map(({ id, name }) => ({ value: id, label: name })),
    chosen: siteId ? [siteId] : [],
    onPick: (site_id) => setParams({ site_id }),
  });
  if (active.length < 2) return null;
  return (
    <>
      <MenuItem icon={Buildings} label={t('site')} value={summary} onPress={open} />
      {sheet}
    </>
  );
}
