import type { Language } from '../values/language';
import { catalogue, type ProblemCode } from './catalogue';
import type { ProblemEntry } from './entry';

type Details = Record<string, string | number>;

/** The `error` member of a refused request's reply. */
export interface ErrorBody {
  code: ProblemCode;
  message: string;
  fields?: Record<string, string>;
}

/** A refusal from the catalogue. The rules in `core/` return or throw these on both sides. */
export class Problem extends Error {
  readonly code: ProblemCode;
  readonly details: Details;
  readonly fields?: Record<string, Problem>;

  constructor(code: ProblemCode, details: Details = {}, fields?: Record<string, Problem>) {
    super(code);
    this.code = code;
    this.details = details;
    this.fields = fields;
  }

  private get entry(): ProblemEntry {
    return catalogue[this.code];
  }

  get status() {
    return this.entry.status;
  }

  wording(language: Language) {
    return this.entry[language].replace(/\{(\w+)\}/g, (_, name: string) => String(this.details[name]));
  }

  body(language: Language): ErrorBody {
    const body = { code: this.code, message: this.wording(language) };
    const fields = this.fields ?? (this.entry.field ? { [this.entry.field]: this } : undefined);
    if (!fields) return body;
    const worded = Object.entries(fields).map(
      ([name, problem]) => [name, problem.wording(language)] as const,
    );
    return { ...body, fields: Object.fromEntries(worded) };
  }
}
