import type { Stay, TimeSource } from '@keyround/core/attendance/records';
import type { Instant } from '@keyround/core/values/time';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import { Fragment } from 'react';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/detail/Fact';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useSites } from '../../../services/sites';
import { joinMeta } from '../../../utils/joinMeta';

/** The ins and outs of the person's latest day at work. */
export function LatestRecords({ stays }: { stays: Stay[] }) {
  const t = useTexts('attendance');
  const format = useFormat();
  const { zoneOf } = useSites();
  const standing = stays.filter((stay) => !stay.cancelled);
  const latest = standing.at(-1);
  if (!latest) return null;
  const timeOf = (stay: Stay, at: Instant | null, source: TimeSource | null) =>
    at && joinMeta([source === 'claim' && t('source.claim'), format.time(at, zoneOf(stay.site_id))]);

  return (
    <Section title={format.day(latest.date, zoneOf(latest.site_id))}>
      <Card>
        {standing
          .filter((stay) => stay.date === latest.date)
          .map((stay) => (
            <Fragment key={stay.id}>
              <Fact icon={LoginCurve} label={t('done.in')} value={timeOf(stay, stay.in_at, stay.in_source)} />
              <Fact
                icon={LogoutCurve}
                label={t('done.out')}
                value={timeOf(stay, stay.out_at, stay.out_source)}
              />
            </Fragment>
          ))}
      </Card>
    </Section>
  );
}
