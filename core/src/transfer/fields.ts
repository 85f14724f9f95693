import type { Translated } from '../values/language';

export const listKinds = ['assets', 'parts', 'users', 'checkpoints', 'pm-plans'] as const;
export type ListKind = (typeof listKinds)[number];

export const isListKind = (kind: string): kind is ListKind => listKinds.includes(kind as ListKind);

export type ChoiceType = 'status' | 'role' | 'priority' | 'yesNo';
/** Stored as an id, and written in a file as a name. */
export type ReferenceType = 'site' | 'sites' | 'asset' | 'person';
/** A `code` is text that a spreadsheet may have mistaken for a number. */
type PlainType = 'text' | 'code' | 'date' | 'decimal' | 'coordinate' | 'interval';

/** A column of a list's file. Its words are its heading. */
export interface Field extends Translated {
  type: PlainType | ChoiceType | ReferenceType;
  /**
   * What an empty cell means. A `key` finds the record, and a new record needs what is `required`: neither may be
   * empty. An empty cell erases what is `erasable`, and leaves any other field as it is.
   */
  need?: 'key' | 'required' | 'erasable';
}

const name: Field = { type: 'text', need: 'required', en: 'Name', es: 'Nombre' };
const site_id: Field = { type: 'site', en: 'Site', es: 'Sede' };
const labels: Record<string, Field> = {
  barcode: { type: 'code', need: 'erasable', en: 'Bound barcode', es: 'Código de barras vinculado' },
  nfc_uid: { type: 'code', need: 'erasable', en: 'NFC tag', es: 'Etiqueta NFC' },
};

/** Each list's columns, in the order of its template, under the names that its endpoints use. */
export const fieldsOf: Record<ListKind, Record<string, Field>> = {
  assets: {
    code: { type: 'code', need: 'key', en: 'Code', es: 'Código' },
    name,
    site_id,
    category: { type: 'text', need: 'erasable', en: 'Category', es: 'Categoría' },
    location: { type: 'text', need: 'erasable', en: 'Location', es: 'Ubicación' },
    status: { type: 'status', en: 'Status', es: 'Estado' },
    maker: { type: 'text', need: 'erasable', en: 'Maker', es: 'Fabricante' },
    model: { type: 'code', need: 'erasable', en: 'Model', es: 'Modelo' },
    serial: { type: 'code', need: 'erasable', en: 'Serial number', es: 'Número de serie' },
    install_date: { type: 'date', need: 'erasable', en: 'Install date', es: 'Fecha de instalación' },
    warranty_date: { type: 'date', need: 'erasable', en: 'Warranty until', es: 'Garantía hasta' },
    ...labels,
  },
  parts: {
    sku: { type: 'code', need: 'key', en: 'SKU', es: 'Referencia' },
    name,
    unit: { type: 'text', en: 'Unit', es: 'Unidad' },
    qty: { type: 'decimal', en: 'Quantity', es: 'Cantidad' },
    min_qty: { type: 'decimal', en: 'Minimum quantity', es: 'Cantidad mínima' },
    unit_cost: { type: 'decimal', en: 'Unit cost', es: 'Coste unitario' },
    archived: { type: 'yesNo', en: 'Archived', es: 'Archivado' },
  },
  users: {
    email: { type: 'text', need: 'key', en: 'E-mail', es: 'Correo' },
    name: { ...name, need: undefined },
    role: { type: 'role', en: 'Role', es: 'Rol' },
    site_ids: { type: 'sites', en: 'Sites', es: 'Sedes' },
    phone: { type: 'code', en: 'Phone', es: 'Teléfono' },
    staff_number: { type: 'code', need: 'erasable', en: 'Staff number', es: 'Número de empleado' },
    labour_rate: { type: 'decimal', need: 'erasable', en: 'Labour rate', es: 'Tarifa por hora' },
  },
  checkpoints: {
    name: { ...name, need: 'key' },
    site_id,
    lat: { type: 'coordinate', need: 'required', en: 'Latitude', es: 'Latitud' },
    lng: { type: 'coordinate', need: 'required', en: 'Longitude', es: 'Longitud' },
    instruction: { type: 'text', need: 'erasable', en: 'Instruction', es: 'Instrucción' },
    ...labels,
  },
  'pm-plans': {
    asset_id: { type: 'asset', need: 'key', en: 'Asset code', es: 'Código del activo' },
    task: { type: 'text', need: 'key', en: 'Task', es: 'Tarea' },
    interval_count: { type: 'interval', need: 'required', en: 'Every', es: 'Cada' },
    interval_unit: { type: 'interval', need: 'required', en: 'Period', es: 'Periodo' },
    next_due: { type: 'date', need: 'required', en: 'Next due', es: 'Próxima fecha' },
    assignee_id: { type: 'person', need: 'erasable', en: 'Assignee', es: 'Responsable' },
    priority: { type: 'priority', en: 'Priority', es: 'Prioridad' },
    active: { type: 'yesNo', en: 'Active', es: 'En marcha' },
  },
};

export const isNeeded = ({ need }: Field) => need === 'key' || need === 'required';

export const keysOf = (kind: ListKind) =>
  Object.keys(fieldsOf[kind]).filter((field) => fieldsOf[kind][field]?.need === 'key');

const surname: Field = { type: 'text', en: 'Last name', es: 'Apellidos' };

/** What a file's column can be read as: a list's own fields, and a surname, which is joined to the name. */
export const readableFieldsOf = (kind: ListKind): Record<string, Field> =>
  kind === 'users' ? { ...fieldsOf.users, surname } : fieldsOf[kind];
