import type { Point } from '@keyround/core/values/geo';
import { createSetting } from './setting';

export interface Label extends Partial<Point> {
  name: string;
  kind: 'asset' | 'checkpoint';
  site: string;
  method: 'qr' | 'nfc';
  value: string;
}

interface Surroundings {
  places: (Point & { name: string })[];
  labels: Label[];
}

type Reception = 'good' | 'poor' | 'mocked' | 'unavailable' | 'denied' | 'real';
type CameraChoice = 'real' | 'standIn' | 'denied';
type Reader = (value: string) => void;

/** What the panel and the stand-ins share. */
export function createControls(serverUrl: string | null) {
  const surroundings = createSetting<Surroundings>({ places: [], labels: [] });
  const point = createSetting<Point | null>(null);
  const serverAnswers = createSetting(true);

  /** Asks the dev server for its sites and labels, and stands at the first site until told otherwise. */
  async function lookAround() {
    const response = await fetch(`${serverUrl}/dev/places`).catch(() => null);
    serverAnswers.set(Boolean(response?.ok));
    if (!response?.ok) return;
    surroundings.set((await response.json()) as Surroundings);
    const [firstSite] = surroundings.get().places;
    if (firstSite && !point.get()) point.set(firstSite);
  }

  return {
    surroundings,
    serverAnswers,
    lookAround,
    point,
    reception: createSetting<Reception>('good'),
    camera: createSetting<CameraChoice>('real'),
    readers: { qr: createSetting<Reader[]>([]), nfc: createSetting<Reader[]>([]) },
  };
}

export type Controls = ReturnType<typeof createControls>;

export const pointOf = ({ lat, lng }: Label): Point | null =>
  lat == null || lng == null ? null : { lat, lng };
