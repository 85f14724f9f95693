import type { z } from 'zod';
import type { ProblemCode } from './catalogue';
import { Problem } from './problem';

type Issue = z.core.$ZodIssue;

/** Keeps the refusal of a long list of wrong values short. */
const MAX_FAULTS_TOLD = 200;

/** Names the catalogue entry that a failed `refine` reports, and the field if the check spans several. */
export const refusedAs = (code: ProblemCode, details?: Problem['details'], field?: string) => ({
  params: { code, details },
  path: field ? [field] : [],
  abort: true,
});

const formatProblems: Partial<Record<string, ProblemCode>> = {
  email: 'invalid_email',
  date: 'invalid_date',
  time: 'invalid_time',
  datetime: 'invalid_instant',
};
const typeProblems: Partial<Record<string, ProblemCode>> = {
  number: 'invalid_number',
  int: 'invalid_whole_number',
};
const smallProblems: Partial<Record<string, ProblemCode>> = { string: 'too_short', array: 'too_few' };
const bigProblems: Partial<Record<string, ProblemCode>> = { string: 'too_long', array: 'too_many' };

function problemOfIssue(issue: Issue) {
  if (issue.input == null || issue.input === '') return new Problem('required');
  switch (issue.code) {
    case 'custom': {
      const named = issue.params as ReturnType<typeof refusedAs>['params'] | undefined;
      return new Problem(named?.code ?? 'invalid_value', named?.details);
    }
    case 'invalid_format':
      return new Problem(formatProblems[issue.format] ?? 'invalid_value');
    case 'invalid_type':
      return new Problem(typeProblems[issue.expected] ?? 'invalid_value');
    case 'invalid_value':
      return new Problem('invalid_choice', { choices: issue.values.map(String).join(', ') });
    case 'too_small':
      return new Problem(smallProblems[issue.origin] ?? 'too_low', { limit: Number(issue.minimum) });
    case 'too_big':
      return new Problem(bigProblems[issue.origin] ?? 'too_high', { limit: Number(issue.maximum) });
    default:
      return new Problem('invalid_value');
  }
}

/** The checked value, or an `invalid_input` problem with the first fault of each field. Forms and the server share it. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> | Problem {
  const parsed = schema.safeParse(value, { reportInput: true });
  if (parsed.success) return parsed.data;
  const faults = new Map<string, Problem>();
  for (const issue of parsed.error.issues.slice(0, MAX_FAULTS_TOLD)) {
    const field = issue.path.join('.');
    if (field === '') return issue.code === 'custom' ? problemOfIssue(issue) : new Problem('malformed');
    if (!faults.has(field)) faults.set(field, problemOfIssue(issue));
  }
  return new Problem('invalid_input', {}, Object.fromEntries(faults));
}
