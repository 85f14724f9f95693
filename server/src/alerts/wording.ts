import type { Alert } from '@keyround/core/alerts/contract';
import { mapLink } from '@keyround/core/alerts/rules';
import type { PushPayload } from '@keyround/core/push/pushService';
import type { Language } from '@keyround/core/values/language';
import type { Instant } from '@keyround/core/values/time';
import { spellInstant } from '../inbox/details';
import type { Letter } from '../platform/mail/letter';

export type PlacedAlert = Alert & { site_name: string | null; timezone: string; sender_email: string };

const en = {
  title: (name: string) => `SOS: ${name} needs help`,
  drillTitle: (name: string) => `Drill: a test SOS from ${name}`,
  drill: 'This is a test. Nobody is in danger.',
  raised: (when: string) => `Raised ${when}.`,
  unanswered: 'Nobody has acknowledged it yet.',
  safe: 'They have since said that they are safe.',
  checkpoint: (name: string, when: string) => `Last checkpoint: ${name} (${when})`,
  position: (when: string) => `Position (${when})`,
  phone: (number: string) => `Their phone: ${number}`,
  open: 'Open and acknowledge',
  repeats: 'This is sent again every 2 minutes until someone acknowledges it.',
};
const es: typeof en = {
  title: (name) => `SOS: ${name} necesita ayuda`,
  drillTitle: (name) => `Simulacro: SOS de prueba de ${name}`,
  drill: 'Es una prueba. Nadie está en peligro.',
  raised: (when) => `Enviado el ${when}.`,
  unanswered: 'Nadie lo ha confirmado todavía.',
  safe: 'Después ha indicado que está a salvo.',
  checkpoint: (name, when) => `Último punto de control: ${name} (${when})`,
  position: (when) => `Posición (${when})`,
  phone: (number) => `Su teléfono: ${number}`,
  open: 'Abrir y confirmar',
  repeats: 'Se reenvía cada 2 minutos hasta que alguien lo confirme.',
};

/** What one send says, as a push and as a mail. The position stays out of the push, which Apple or Google carries. */
export function wordAlert(alert: PlacedAlert, language: Language, publicUrl: string) {
  const { id, sender, site_name, lat, lng, located_at, last_checkpoint } = alert;
  const words = { en, es }[language];
  const when = (at: Instant) => spellInstant(at, alert.timezone)[language];
  const join = (parts: (string | false | null)[], between: string) => parts.filter(Boolean).join(between);

  const title = (alert.drill ? words.drillTitle : words.title)(sender.name || alert.sender_email);
  const body = join(
    [
      alert.drill && words.drill,
      site_name && `${site_name}.`,
      words.raised(when(alert.raised_at)),
      alert.sends > 1 && words.unanswered,
      alert.safe_at && words.safe,
    ],
    ' ',
  );
  const facts = join(
    [
      sender.phone && words.phone(sender.phone),
      last_checkpoint && words.checkpoint(last_checkpoint.name, when(last_checkpoint.at)),
    ],
    '\n',
  );
  const isPlaced = lat !== null && lng !== null && located_at;

  const push: PushPayload = { id, title, body, urgent: true, opens: { type: 'alert', id } };
  const letter: Omit<Letter, 'to'> = {
    language,
    subject: title,
    paragraphs: [body, facts].filter(Boolean),
    link: isPlaced ? { label: words.position(when(located_at)), url: mapLink(lat, lng) } : undefined,
    action: { label: words.open, url: `${publicUrl}/alerts/${id}` },
    footnote: words.repeats,
    emergency: !alert.drill,
  };
  return { push, letter };
}
