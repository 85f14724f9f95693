import type { ShiftTemplate } from '@keyround/core/roster/records';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { SiteChip } from '../sites/SiteChip';
import { templateHours } from './templateOption';
import { TemplateSheet } from './TemplateSheet';

export function TemplatesScreen() {
  const t = useTexts('roster');
  const site = useSites().current;
  const [{ archived }, setParams] = useParams<'ShiftTemplates'>();
  const templates = usePages('listShiftTemplates', { site_id: site?.id, archived });
  const [editing, setEditing] = useState<{ template?: ShiftTemplate }>();
  const create = () => setEditing({});

  return (
    <Screen
      title={t('templates')}
      subtitle={site?.name}
      scroll={false}
      width="readable"
      actions={site && <RoundButton icon={Add} label={t('template.new')} variant="accent" onPress={create} />}
    >
      <PagedList
        query={templates}
        header={
          <FilterBar>
            <SiteChip required />
            <Chip
              label={t('templates.archived')}
              selected={Boolean(archived)}
              onPress={() => setParams({ archived: archived ? undefined : 'true' })}
            />
          </FilterBar>
        }
        row={(template) => ({
          title: template.name,
          icon: template.end_time <= template.start_time ? Moon : Clock,
          meta: [templateHours(template), t('template.graceOf', { minutes: template.grace_min })],
        })}
        onOpen={(template) => setEditing({ template })}
        filtered={Boolean(archived)}
        onClearFilters={() => setParams({ archived: undefined })}
        empty={{
          icon: Clock,
          title: t('templates.empty'),
          message: t('templates.about'),
          action: site && { label: t('templates.first'), onPress: create },
        }}
      />
      {site && editing && (
        <TemplateSheet siteId={site.id} template={editing.template} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
