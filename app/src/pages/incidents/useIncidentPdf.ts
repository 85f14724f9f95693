import type { Incident } from '@keyround/core/incidents/contract';
import { useDevice } from '../../domain/device';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { facts, heading, photos, table, text } from '../../print/blocks';
import { printDocument } from '../../print/document';
import { usualPaper } from '../../print/pages';
import { useSites } from '../../services/sites';
import { useMember, useSession } from '../../session/useSession';
import { wallClock } from '../../utils/wallClock';
import { useIncidentWords } from './useIncidentWords';

export function useIncidentPdf() {
  const t = useTexts('incidents');
  const common = useTexts('common');
  const photoTexts = useTexts('photos');
  const format = useFormat();
  const words = useIncidentWords();
  const { printer, region } = useDevice();
  const { api } = useSession();
  const { organization } = useMember();
  const { nameOf, zoneOf } = useSites();

  return async (incident: Incident) => {
    const [site, zone] = [nameOf(incident.site_id), zoneOf(incident.site_id)];
    const pictures = await Promise.all(incident.photos.map(({ url }) => api.picture(url)));
    const reviews = words
      .sequel(incident)
      .map(({ at, by, title, note }) => [
        format.dateTime(at, zone),
        by,
        [title, note].filter(Boolean).join(': '),
      ]);
    await printer.sharePdf(
      printDocument({
        name: `${t('pdf.title')} ${wallClock(incident.at, zone).date} ${site}`,
        paper: usualPaper(region().locale),
        organization: organization.name,
        title: t('pdf.title'),
        subtitle: site,
        blocks: [
          facts([
            [t('when'), `${format.dateTime(incident.at, zone)} (${zone})`],
            [t('reporter'), incident.reporter_name],
            [t('category'), t(`category.${incident.category}`)],
            [t('severity'), t(`severity.${incident.severity}`)],
            [common('status'), t(`status.${incident.status}`)],
            [t('location'), words.place(incident)],
            [t('position'), words.position(incident)],
            [t('asset'), incident.asset_name],
            [t('order'), incident.work_order_number !== null && `#${incident.work_order_number}`],
            [t('doubts'), words.doubts(incident)],
          ]),
          heading(common('description')),
          text(incident.description),
          pictures.length > 0 && heading(photoTexts('photos')),
          photos(pictures),
          reviews.length > 0 && heading(t('history')),
          reviews.length > 0 &&
            table({
              columns: [{ label: t('when') }, { label: common('name') }, { label: t('review'), flex: 3 }],
              rows: reviews,
            }),
        ],
      }),
    );
  };
}
