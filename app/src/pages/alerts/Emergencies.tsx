import { createContext, useContext, type ReactNode } from 'react';
import { ForemostProvider } from '../../components/sheet/foremost';
import { ConfirmHost } from '../../feedback/confirm';
import { SystemNotices } from '../inbox/SystemNotices';
import { CountdownCover } from './sos/CountdownCover';
import { OwnSosCover } from './sos/OwnSosCover';
import { SosButton } from './sos/SosButton';
import { useOwnSos, type OwnSosControl } from './sos/useOwnSos';
import { Alarm, Ringing } from './takeover/Ringing';
import { Takeover } from './takeover/Takeover';
import { useTakeover, type TakeoverControl } from './takeover/useTakeover';

/** Apart from the rest, which changes with every queued write. */
const HasButtonContext = createContext(false);
const EmergenciesContext = createContext<{ own: OwnSosControl; takeover: TakeoverControl } | null>(null);

/** Gives staff the SOS button, and puts their own SOS, or another's if they manage, in front of everything. */
export function Emergencies({ children }: { children: ReactNode }) {
  const own = useOwnSos();
  const takeover = useTakeover();
  const { sinceMs, carryOn, callOff } = own.interrupted;
  const countdown = sinceMs !== null && <CountdownCover sinceMs={sinceMs} onCancel={callOff} />;
  const cover =
    own.isShown && own.sos && (own.mustStaySilent || !takeover.current) ? (
      <OwnSosCover sos={own.sos} control={own} waiting={takeover.current} />
    ) : (
      takeover.current && <Takeover alert={takeover.current} control={takeover} />
    );

  return (
    <EmergenciesContext value={{ own, takeover }}>
      <ForemostProvider
        control={own.hasButton && <SosButton onSend={own.send} onInterrupted={carryOn} />}
        cover={countdown || cover}
      >
        <HasButtonContext value={own.hasButton}>{children}</HasButtonContext>
        {/* The app's own host stands outside, where a question would hide the button. */}
        <ConfirmHost />
      </ForemostProvider>
      <SystemNotices silent={own.mustStaySilent} />
      {takeover.ringing.length > 0 && !own.mustStaySilent && <Alarm />}
      {takeover.ringing.map(({ id }) => (
        <Ringing key={id} id={id} />
      ))}
    </EmergenciesContext>
  );
}

export const useHasSosButton = () => useContext(HasButtonContext);

export const useEmergencies = () => useContext(EmergenciesContext);
