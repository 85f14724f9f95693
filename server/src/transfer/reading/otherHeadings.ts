import type { ListKind } from '@keyround/core/transfer/fields';
import type { Translated } from '@keyround/core/values/language';

/** `lastResort` holds those that count only where the file has nothing better, in either language. */
export type Headings = Translated & { lastResort?: string };

const site: Headings = { en: 'site, site name, site id', es: 'sede, nombre de la sede, sitio' };
const labels: Record<string, Headings> = {
  barcode: { en: 'barcode', es: 'código de barras' },
  nfc_uid: { en: 'NFC, NFC id', es: 'id NFC' },
};

/** What else a field's column may be called, the likeliest first. Atlas CMMS's and Snipe-IT's headings are among them. */
export const otherHeadings: Record<ListKind, Record<string, Headings>> = {
  assets: {
    code: {
      en: 'asset code, asset tag, asset number, asset id, equipment code, equipment number, equipment id, tag, tag number, inventory number',
      es: 'código del activo, código del equipo, cód, etiqueta del activo, etiqueta, número de inventario',
      lastResort: 'barcode, código de barras, reference, referencia, ref, id',
    },
    name: {
      en: 'asset name, item name, equipment name, asset, equipment',
      es: 'nombre del activo, nombre del equipo, denominación',
      lastResort: 'equipo, description, descripción, activo, item',
    },
    site_id: site,
    category: { en: 'category name, asset category, asset type, type', es: 'tipo, familia' },
    location: {
      en: 'location name, room, place',
      es: 'nombre de la ubicación, localización, lugar, sala',
      lastResort: 'default location, area, zona',
    },
    status: { en: 'asset status, status label', es: 'estatus, situación' },
    maker: { en: 'manufacturer, make, brand', es: 'marca' },
    model: { en: 'model name, asset model, model number', es: 'número de modelo' },
    serial: { en: 'S/N, SN', es: 'serie' },
    install_date: {
      en: 'installation date, installed, installed on, date installed, date of installation, in service date, commissioned',
      es: 'instalación, instalado, instalado el, puesta en marcha, fecha de puesta en marcha, fecha de alta',
      lastResort: 'purchase date, purchased, fecha de compra',
    },
    warranty_date: {
      en: 'warranty expiration date, warranty expiry date, warranty expiration, warranty expiry, warranty expires, warranty end, warranty ends, warranty end date',
      es: 'fin de garantía, fecha de garantía, vencimiento de garantía, fecha de vencimiento de la garantía',
    },
    ...labels,
  },
  parts: {
    sku: {
      en: 'part number, part code, item number, item code, stock code, code, reference',
      es: 'ref, código, código del repuesto, número de pieza, número de parte',
      lastResort: 'barcode, código de barras, model number, id',
    },
    name: {
      en: 'part name, item name, part',
      es: 'nombre del repuesto, repuesto, pieza, artículo',
      lastResort: 'description, descripción, item',
    },
    unit: { en: 'unit of measure, UOM', es: 'unidad de medida, ud' },
    qty: {
      en: 'stock, in stock, on hand, quantity on hand, qty on hand',
      es: 'cant, existencias, stock actual',
    },
    min_qty: {
      en: 'min quantity, minimum qty, minimum, min, minimum stock, min stock, minimum level, min amt, reorder level, reorder point',
      es: 'mínimo, stock mínimo, existencias mínimas',
    },
    unit_cost: {
      en: 'unit price, cost per unit, cost, price, purchase cost',
      es: 'costo unitario, precio unitario, coste, costo, precio',
    },
  },
  users: {
    email: { en: 'e-mail address, work e-mail, mail', es: 'correo electrónico, dirección de correo' },
    name: {
      en: 'full name, employee name, first name, given name',
      es: 'nombre completo, nombre y apellidos, nombres',
    },
    surname: { en: 'family name', es: 'apellido' },
    role: { en: 'role name, user role', es: 'perfil, función' },
    site_ids: site,
    phone: {
      en: 'phone number, telephone, tel, mobile, mobile number, cell',
      es: 'número de teléfono, móvil, celular',
    },
    staff_number: {
      en: 'employee number, employee id, staff id, payroll number',
      es: 'número de personal, legajo',
    },
    labour_rate: { en: 'labor rate, hourly rate, rate', es: 'tarifa' },
  },
  checkpoints: {
    name: { en: 'checkpoint, checkpoint name', es: 'punto de control, nombre del punto de control, punto' },
    site_id: site,
    lat: { en: 'GPS latitude', es: 'latitud GPS' },
    lng: { en: 'lon, long, GPS longitude', es: 'longitud GPS' },
    instruction: { en: 'instructions, notes, note', es: 'instrucciones, notas, nota' },
    ...labels,
  },
  'pm-plans': {
    asset_id: {
      en: 'asset tag, asset number, equipment code, asset, code, equipment',
      es: 'código del equipo, código, activo, equipo',
      lastResort: 'asset name, nombre del activo',
    },
    task: {
      en: 'title, task name, job',
      es: 'título, trabajo',
      lastResort: 'name, nombre, plan, description, descripción',
    },
    interval_count: {
      en: 'interval, frequency, repeats, repeat every',
      es: 'intervalo, frecuencia, periodicidad',
    },
    interval_unit: {
      en: 'unit, frequency unit, recurrence type, recurrence',
      es: 'unidad, unidad del intervalo, tipo de recurrencia',
    },
    next_due: {
      en: 'next due date, due date, due, next date',
      es: 'próximo vencimiento, vencimiento, fecha de vencimiento, próxima',
      lastResort: 'starts on, start date, fecha de inicio',
    },
    assignee_id: {
      en: 'assignee e-mail, primary worker, primary user e-mail, technician, assigned to',
      es: 'técnico, asignado a, asignado',
    },
  },
};
