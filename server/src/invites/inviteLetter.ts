import type { Role } from '@keyround/core/access/roles';
import { INVITE_DAYS } from '@keyround/core/invites/contract';
import type { Language, Translated } from '@keyround/core/values/language';
import type { Letter } from '../platform/mail/letter';

interface Invitation {
  to: string;
  language: Language;
  sender: string;
  organization: string;
  role: Role;
  url: string;
}

const purposes: Record<Role, Translated> = {
  admin: {
    en: 'As an administrator you set up its sites and people, and see all of its work.',
    es: 'Como administrador configuras sus sedes y su personal, y ves todo su trabajo.',
  },
  supervisor: {
    en: 'As a supervisor you run the rosters, work orders and patrols of your sites.',
    es: 'Como supervisor llevas los cuadrantes, las órdenes de trabajo y las rondas de tus sedes.',
  },
  technician: {
    en: 'As a technician you check in for your shifts there, and get your work orders.',
    es: 'Como técnico fichas ahí tus turnos y recibes tus órdenes de trabajo.',
  },
  guard: {
    en: 'As a guard you check in for your shifts there, walk patrols and report incidents.',
    es: 'Como guardia fichas ahí tus turnos, haces rondas y comunicas incidencias.',
  },
  occupant: {
    en: 'There you can report a fault in your building, and follow it until it is fixed.',
    es: 'Ahí puedes avisar de una avería en tu edificio y seguirla hasta que se arregle.',
  },
};

const wording = {
  en: ({ sender, organization }: Invitation) => ({
    subject: `Join ${organization} on Keyround`,
    text: `${sender} has invited you to ${organization} on Keyround.`,
    label: 'Open the invite',
    footnote: `The link works once, for ${INVITE_DAYS} days. If you don’t know the sender, decline it or ignore this mail.`,
  }),
  es: ({ sender, organization }: Invitation) => ({
    subject: `Únete a ${organization} en Keyround`,
    text: `${sender} te ha invitado a ${organization} en Keyround.`,
    label: 'Abrir la invitación',
    footnote: `El enlace sirve una vez, durante ${INVITE_DAYS} días. Si no conoces al remitente, recházala o ignora este correo.`,
  }),
};

export function inviteLetter(invitation: Invitation): Letter {
  const { to, language, role, url } = invitation;
  const { text, label, ...letter } = wording[language](invitation);
  return { ...letter, to, language, paragraphs: [text, purposes[role][language]], action: { label, url } };
}
