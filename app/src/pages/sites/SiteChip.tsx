import { ChoiceChip } from '../../components/list/ChoiceChip';
import { useTexts } from '../../i18n/useTexts';
import { useChooseSite, useSiteNamedInUrl } from '../../routes/useSiteChoice';
import { useSites } from '../../services/sites';

type Props = { required?: boolean };

/** The site switcher, for people with several. The choice holds on every screen: read it from `useSites`. */
export function SiteChip({ required }: Props) {
  const t = useTexts('common');
  const siteTexts = useTexts('sites');
  const onChange = useChooseSite();
  const { active, choices, chosen, current } = useSites();
  const offered = required ? active : choices;
  useSiteNamedInUrl(offered.length > 1);
  if (offered.length < 2) return null;
  const shared = {
    label: t('site'),
    options: offered.map(({ id, name, archived }) => ({
      value: id,
      label: name,
      meta: archived && siteTexts('isArchived'),
    })),
    onChange,
  };
  return required ? (
    <ChoiceChip {...shared} required value={current?.id} />
  ) : (
    <ChoiceChip {...shared} anyLabel={t('allSites')} value={chosen?.id} />
  );
}
