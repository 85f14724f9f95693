import type { Point } from '@keyround/core/values/geo';

const DEGREES = String.raw`([+-]?\d{1,3}(?:\.\d+)?)\s*°?\s*(?:(\d{1,2}(?:\.\d+)?)['′]\s*(?:(\d{1,2}(?:\.\d+)?)["″])?)?`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}\s*([NS])?[\s,;]+${DEGREES}\s*([EWO])?\)?$`, 'i');

function signed(degrees = '', minutes = '0', seconds = '0', side = '') {
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || /[SWO]/i.test(side) ? -size : size;
}

/** A latitude and longitude as map sites copy them: decimal, with a point or comma, or in degrees and minutes. */
export function readCoordinates(typed: string): Point | null {
  const text = typed.trim().replaceAll('−', '-');
  const hasDecimalCommas = !text.includes('.') && /\d,\d.*[\s;]/.test(text);
  const parts = PAIR.exec(hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text);
  if (!parts) return null;
  const [lat, lng] = [signed(...parts.slice(1, 5)), signed(...parts.slice(5))];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export const writeCoordinates = ({ lat, lng }: Point) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
