import { firstDaySteps, type FirstDayStep } from '@keyround/core/dashboard/contract';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card';
import type { Glyph } from '../../components/Icon';
import { useTexts } from '../../i18n/useTexts';
import { chose } from '../../redux/deviceState';
import { useDeviceState } from '../../redux/store';
import { goTo } from '../../routes/navigate';
import type { ScreenName } from '../../routes/screen';
import { useRead } from '../../services/useRead';
import { useCan, useMember } from '../../session/useSession';
import { Prompts } from './Prompts';

const steps: Record<FirstDayStep, { icon: Glyph; toDo: ScreenName; onceDone: ScreenName }> = {
  site: { icon: Buildings, toDo: 'NewSite', onceDone: 'Sites' },
  people: { icon: UserAdd, toDo: 'Invites', onceDone: 'Invites' },
  shift: { icon: Calendar, toDo: 'Roster', onceDone: 'Roster' },
  asset: { icon: Box, toDo: 'NewAsset', onceDone: 'Assets' },
  checkpoint: { icon: Location, toDo: 'NewCheckpoint', onceDone: 'Checkpoints' },
  route: { icon: Map1, toDo: 'NewRoute', onceDone: 'Routes' },
  patrol: { icon: Routing, toDo: 'MyPatrols', onceDone: 'Patrols' },
};

/** Leads an admin to the first patrol. An organization that will never have one hides it. */
export function FirstDay() {
  const t = useTexts('dashboard');
  const common = useTexts('common');
  const dispatch = useDispatch();
  const { id } = useMember().organization;
  const isOver = useDeviceState((state) => state.pastFirstDay === id);
  const isWanted = useCan('organization.manage') && !isOver;
  const done = useRead('getFirstDay', isWanted ? {} : null).data?.done;
  const hasPatrolled = done?.includes('patrol');
  useEffect(() => {
    if (hasPatrolled) dispatch(chose({ pastFirstDay: id }));
  }, [hasPatrolled, dispatch, id]);

  if (!done || hasPatrolled) return null;
  return (
    <Card
      tile
      title={t('firstDay', { part: done.length, whole: firstDaySteps.length })}
      action={{ label: common('hide'), onPress: () => dispatch(chose({ pastFirstDay: id })) }}
    >
      <Prompts
        prompts={firstDaySteps.map((step) => {
          const { icon, toDo, onceDone } = steps[step];
          const title = t(`step.${step}`);
          const begin = () => {
            // Its form then closes onto the list, where the next one is added and the labels are printed.
            if (step === 'checkpoint') goTo(onceDone);
            goTo(toDo);
          };
          return done.includes(step)
            ? { title, detail: common('done'), icon: TickCircle, tone: 'good', onPress: () => goTo(onceDone) }
            : { title, detail: t(`step.${step}.why`), icon, tone: 'accent', onPress: begin };
        })}
      />
    </Card>
  );
}
