import type { Role } from '@keyround/core/access/roles';
import type { AssetStatus } from '@keyround/core/assets/contract';
import type { ChoiceType } from '@keyround/core/transfer/fields';
import type { Language, Translated } from '@keyround/core/values/language';
import { searchText } from '@keyround/core/values/searchText';
import type { priorities } from '@keyround/core/workOrders/records';

/** A heading or status without its case, accents, spacing and small words: "Nº de serie" equals "numero serie". */
export const gistOf = (text: string) =>
  searchText(text.normalize('NFKC'))
    .replace(/#|\bn\.o\b/g, ' no ')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => !/^(de|del|of|the)$/.test(word))
    .map((word) => (/^(n|nr|nro|num|number|numero)$/.test(word) ? 'no' : word))
    .join('');

/** The words for each value, separated by commas. Exports write the first. */
type Vocabulary<Value extends string = string> = Record<Value, Translated>;

const vocabularies: Record<ChoiceType, Vocabulary> = {
  status: {
    operational: {
      en: 'Operational, OK, active, working, running, in use, in service, standby, modernization, commissioning, inspection scheduled, deployed, deployable, ready to deploy',
      es: 'Operativo, operativa, operacional, activo, activa, en uso, en servicio, en funcionamiento, funcionando',
    },
    needs_attention: {
      en: 'Needs attention, attention, needs repair, pending',
      es: 'Por revisar, requiere atención, necesita atención, atención, pendiente',
    },
    down: {
      en: 'Down, broken, out of order, out of service, not working, emergency shutdown, out for repair, out for diagnostics, undeployable, broken - not fixable',
      es: 'Parado, parada, fuera de servicio, averiado, averiada, no operativo, en reparación',
    },
    retired: {
      en: 'Retired, archived, disposed, decommissioned, scrapped, lost/stolen',
      es: 'Retirado, retirada, baja, dado de baja, dada de baja, archivado',
    },
  } satisfies Vocabulary<AssetStatus>,
  role: {
    admin: { en: 'Administrator, admin', es: 'Administrador, administradora' },
    supervisor: { en: 'Supervisor', es: 'Supervisor, supervisora' },
    technician: {
      en: 'Technician, tech, maintenance, limited technician',
      es: 'Técnico, técnica, mantenimiento',
    },
    guard: { en: 'Guard, security, security guard, security officer', es: 'Guardia, vigilante, seguridad' },
    occupant: {
      en: 'Occupant, tenant, resident, requester',
      es: 'Ocupante, inquilino, inquilina, residente, solicitante',
    },
  } satisfies Vocabulary<Role>,
  priority: {
    low: { en: 'Low, none', es: 'Baja, bajo, ninguna' },
    medium: { en: 'Medium, normal', es: 'Media, medio' },
    high: { en: 'High', es: 'Alta, alto' },
    urgent: { en: 'Urgent, critical', es: 'Urgente, crítica' },
  } satisfies Vocabulary<(typeof priorities)[number]>,
  yesNo: {
    true: { en: 'Yes, y, true, 1, x', es: 'Sí, s, verdadero' },
    false: { en: 'No, false, 0', es: 'No, falso' },
  },
};

export const isChoice = (type: string): type is ChoiceType => type in vocabularies;

export const gistsIn = ({ en, es }: Translated) => `${en},${es}`.split(',').map(gistOf);

export const wordFor = (type: ChoiceType, value: string, language: Language) =>
  vocabularies[type][value]?.[language].split(',', 1)[0] ?? value;

export const choicesOf = (type: ChoiceType, language: Language) =>
  Object.keys(vocabularies[type])
    .map((value) => wordFor(type, value, language))
    .join(', ');

/** Gives the function that finds the value behind a word. */
export function choiceReader(type: ChoiceType) {
  const values = new Map(
    Object.entries(vocabularies[type]).flatMap(([value, words]) =>
      gistsIn(words).map((gist) => [gist, type === 'yesNo' ? value === 'true' : value] as const),
    ),
  );
  return (text: string) => values.get(gistOf(text));
}
