import { ChoiceChip } from '../../components/list/ChoiceChip';
import { useTexts } from '../../i18n/useTexts';
import { useChooseSite, useSiteNamedInUrl } from '../../routes/useSiteChoice';
import { useSites } from '../../services/sites';

type Props = { required?: boolean; withArchived?: boolean };

/** The site switcher, for people with several. The choice holds on every screen: read it from `useSites`. */
export function SiteChip({ required, withArchived }: Props) {
  const t = useTexts('common');
  const siteTexts = useTexts('sites');
  const onChange = useChooseSite();
  const { choices, hasSeveral, chosen, current } = useSites({ withArchived });
  const hasChoice = required ? choices.length > 1 : hasSeveral;
  useSiteNamedInUrl(hasChoice);
  if (!hasChoice) return null;
  const shared = {
    label: t('site'),
    options: choices.map(({ id, name, archived }) => ({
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
