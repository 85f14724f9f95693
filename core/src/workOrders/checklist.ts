import Big from 'big.js';
import { z } from 'zod';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { Problem } from '../problems/problem';
import { refusedAs } from '../problems/validation';

export const MAX_STEPS = 100;
export const stepKinds = ['tick', 'pass_fail', 'reading'] as const;
export const stepResult = z.enum(['done', 'pass', 'fail']);
export const readingValue = input.decimal({ places: 4, min: -999_999_999 });

export const stepInput = z
  .object({
    /** Names the step in answers, whatever is added or moved around it. The server makes one if it is missing. */
    key: input.text(40).min(1).optional(),
    kind: z.enum(stepKinds),
    label: input.line,
    required: z.boolean().default(false),
    unit: input.text(20).default(''),
    min: readingValue.nullable().default(null),
    max: readingValue.nullable().default(null),
  })
  .refine(
    ({ min, max }) => min === null || max === null || Number(min) <= Number(max),
    refusedAs('limits_reversed', undefined, 'max'),
  );
export type StepInput = z.output<typeof stepInput>;
export const checklistInput = z.array(stepInput).max(MAX_STEPS);

export const step = z.object({
  key: z.string(),
  kind: z.enum(stepKinds),
  label: z.string(),
  required: z.boolean(),
  unit: z.string(),
  min: reply.decimal.nullable(),
  max: reply.decimal.nullable(),
  answer: z.object({ result: stepResult, value: reply.decimal.optional(), at: reply.instant }).optional(),
  follow_up_id: reply.id.optional(),
});
export type Step = z.output<typeof step>;

interface Answer {
  step: string;
  result?: z.output<typeof stepResult>;
  value?: string;
  at: string;
}

const withinLimits = ({ min, max }: Step, value: string) =>
  (min === null || Big(value).gte(min)) && (max === null || Big(value).lte(max));

/** The step with its answer. One with neither result nor value takes the last answer back. */
export function answeredStep(checklist: Step[], { step: key, result, value, at }: Answer): Step | Problem {
  const asked = checklist.find((each) => each.key === key);
  if (!asked) return new Problem('unknown_step');
  if (result === undefined && value === undefined) return { ...asked, answer: undefined };
  if (asked.kind === 'reading') {
    if (value === undefined) return new Problem('wrong_answer_kind');
    return { ...asked, answer: { result: withinLimits(asked, value) ? 'pass' : 'fail', value, at } };
  }
  if (!result || (asked.kind === 'tick') !== (result === 'done')) return new Problem('wrong_answer_kind');
  return { ...asked, answer: { result, at } };
}

export const withStep = (checklist: Step[], key: string | undefined, changes: Partial<Step>) =>
  checklist.map((each) => (each.key === key ? { ...each, ...changes } : each));

export const stepsStillRequired = (checklist: Step[]) =>
  checklist.filter(({ required, answer }) => required && !answer);

export const withoutStrayLimits = (each: StepInput): StepInput =>
  each.kind === 'reading' ? each : { ...each, unit: '', min: null, max: null };

/** A checklist as edited. A step that has an answer stays as it is, since the answer was given to those words. */
export function editedChecklist(stored: Step[], edited: StepInput[], newKey: () => string): Step[] {
  const answered = stored.filter(({ answer }) => answer);
  const steps = new Map<string, Step>();
  for (const each of edited) {
    const key = each.key && !steps.has(each.key) ? each.key : newKey();
    steps.set(key, { ...withoutStrayLimits(each), key });
  }
  for (const each of answered) steps.set(each.key, each);
  return [...steps.values()];
}

/** What the timeline keeps of an answer. */
export const stepDetail = ({ label, unit, answer }: Step) => ({
  name: label,
  unit,
  result: answer?.result,
  amount: answer?.value,
});
