import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { goBack, useParams } from '../../routes/navigate';
import { useFreshRead } from '../../services/useRead';
import { WaysOut } from '../organizations/WaysOut';
import { ArchiveSite } from './ArchiveSite';
import { SiteForm } from './SiteForm';

export function FirstSiteScreen() {
  const t = useTexts('sites');
  return (
    <SiteForm title={t('first.title')} subtitle={t('first.prompt')}>
      <WaysOut />
    </SiteForm>
  );
}

export function NewSiteScreen() {
  return <SiteForm title={useTexts('sites')('new')} onSaved={goBack} />;
}

export function SiteEditorScreen() {
  const common = useTexts('common');
  const [{ id }] = useParams<'SiteEditor'>();
  const site = useFreshRead('getSite', { id });
  if (site.data)
    return (
      <SiteForm title={site.data.name} site={site.data} onSaved={goBack}>
        <ArchiveSite site={site.data} />
      </SiteForm>
    );
  return (
    <Screen title={common('site')}>
      <NotLoaded query={site} />
    </Screen>
  );
}
