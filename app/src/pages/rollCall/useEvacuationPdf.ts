import type { Evacuation } from '@keyround/core/rollCall/records';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { facts, heading, table, text } from '../../print/blocks';
import { printDocument } from '../../print/document';
import { usualPaper } from '../../print/pages';
import { useSites } from '../../services/sites';
import { useMember } from '../../session/useSession';
import { joinMeta } from '../../utils/joinMeta';
import { wallClock } from '../../utils/wallClock';
import { tallyOf } from './people';
import { useResultFacts } from './useResultFacts';
import { useRollWords } from './useRollWords';

export function useEvacuationPdf(evacuation: Evacuation) {
  const t = useTexts('rollCall');
  const common = useTexts('common');
  const { printer, region } = useDevice();
  const { organization } = useMember();
  const { nameOf, zoneOf } = useSites();
  const { site_id, started_at, ended_at, note, people } = evacuation;
  const words = useRollWords(site_id, ended_at);
  const resultFacts = useResultFacts(evacuation);

  return () =>
    printer.sharePdf(
      printDocument({
        name: `${t('pdf.title')} ${wallClock(started_at, zoneOf(site_id)).date} ${nameOf(site_id)}`,
        paper: usualPaper(region().locale),
        organization: organization.name,
        title: t('pdf.title'),
        subtitle: nameOf(site_id),
        blocks: [
          facts([[t('result'), t('tally', tallyOf(evacuation))], ...resultFacts]),
          note !== '' && heading(t('end.note')),
          note !== '' && text(note),
          heading(t('people')),
          text(t('staffOnly')),
          table({
            columns: [
              { label: common('name') },
              { label: common('role') },
              { label: t('lastSeen'), flex: 2 },
              { label: t('result'), flex: 2 },
            ],
            rows: people.map((person) => [
              person.name,
              common(`role.${person.role}`),
              joinMeta([words.lastSeen(person), words.presence(person)]),
              words.tick(person) ?? t('notAccounted'),
            ]),
          }),
        ],
      }),
    );
}
