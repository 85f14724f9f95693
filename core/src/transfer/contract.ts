import { z } from 'zod';
import { roles } from '../access/roles';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import { languages } from '../values/language';

export const MAX_IMPORT_MB = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 2 ** 20;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 250;
export const MAX_UNPACKED_MB = 150;

export const dateOrders = ['day_first', 'month_first'] as const;
export const decimalMarks = ['decimal_point', 'decimal_comma'] as const;
const notation = z.enum([...dateOrders, ...decimalMarks]);
/** How a column writes its dates or numbers. */
export type Notation = z.output<typeof notation>;

/** In a query: names of fields, separated by commas. */
const fieldNames = z
  .preprocess(
    (given: string | string[]) => (typeof given === 'string' ? given.split(',') : given),
    z.array(input.text(40)).max(MAX_IMPORT_COLUMNS),
  )
  .optional();

const importOptions = z.object({
  site_id: input.id.optional().meta({ description: 'The site of new records whose row names none' }),
  role: z.enum(roles).optional().meta({ description: 'The role of new people whose row names none' }),
  dry_run: input.flag.default(false),
  sheet: input.verbatim(input.MAX_LINE_CHARS).optional(),
  columns: fieldNames.meta({ description: 'Each column’s field, from the left. Empty leaves a column out' }),
  // Each lists the fields to read that way, should their own values leave it open.
  day_first: fieldNames,
  month_first: fieldNames,
  decimal_point: fieldNames,
  decimal_comma: fieldNames,
});
export type ImportOptions = Omit<z.output<typeof importOptions>, 'dry_run'>;

const layout = z.object({
  /** A workbook's sheets that hold anything, and the one that was read. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  header_row: z.number(),
  rows: z.number(),
  columns: z.array(
    z.object({ header: z.string(), field: z.string().nullable(), examples: z.array(z.string()) }),
  ),
  /** The columns whose values can be read in two ways. */
  questions: z.array(
    z.object({
      field: z.string(),
      header: z.string(),
      example: z.string(),
      readings: z.array(z.object({ notation, value: z.string() })),
    }),
  ),
});
export type Layout = z.output<typeof layout>;

const importResult = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number().meta({ description: 'Rows that say what is stored already' }),
  errors: z.array(
    z.object({
      row: z.number(),
      field: z.string().nullable(),
      column: z.string().nullable(),
      code: z.string(),
      message: z.string(),
    }),
  ),
  error_count: z.number().meta({ description: '`errors` holds only the first thousand' }),
  layout,
  /** Of a dry run: the first rows that would be created, and the first that would be updated. */
  preview: z.array(
    z.object({
      row: z.number(),
      action: z.enum(['create', 'update']),
      title: z.string(),
      changes: z.array(z.object({ field: z.string(), before: z.string(), after: z.string() })),
    }),
  ),
});
export type ImportResult = z.output<typeof importResult>;

const forAdmins = { permission: 'organization.manage' } as const;
const csvFile = {
  ...forAdmins,
  method: 'GET',
  input: z.object({ language: z.enum(languages).optional() }),
  reply: z.never(),
  download: 'text/csv',
  records: [],
} as const;

export const transferEndpoints = {
  importList: {
    ...forAdmins,
    summary:
      'Import assets, parts, users, checkpoints or pm-plans from CSV or XLSX. With any error nothing is written',
    method: 'POST',
    path: '/imports/{kind}',
    input: importOptions,
    inQuery: importOptions.keyof().options,
    upload: { field: 'file', maxBytes: MAX_IMPORT_BYTES },
    reply: importResult,
    records: ['asset', 'part', 'user', 'invite', 'checkpoint', 'route', 'pm_plan'],
  },
  getImportTemplate: {
    ...csvFile,
    summary: 'Download the headings of a list, as a CSV file to fill in',
    path: '/imports/{kind}/template',
  },
  exportList: {
    ...csvFile,
    summary:
      'Download assets, parts, users, checkpoints or pm-plans as a CSV file that imports back unchanged',
    path: '/exports/{kind}',
  },
  exportOrganization: {
    ...forAdmins,
    summary: 'Download all of the organization’s records and photos as one ZIP archive',
    method: 'GET',
    path: '/exports/organization',
    reply: z.never(),
    download: 'application/zip',
    records: [],
  },
} as const satisfies Endpoints;
