import { Problem } from '@keyround/core/problems/problem';
import { validate } from '@keyround/core/problems/validation';
import { useEffect, useRef, useState } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { explainFailure } from '../../api/failure';
import { toast } from '../../feedback/toast';
import { useLanguage } from '../../i18n/useTexts';
import { placeErrors } from './placeErrors';

/** A form's values while it is filled in: an emptied number, date or choice is null. */
export type Draft<Input> = { [Name in keyof Input]: Input[Name] | null };

type FormSchema = z.ZodType<unknown, FieldValues>;

interface Options<Schema extends FormSchema> {
  schema: Schema;
  /** Each is read once, when it first has a value. A field that has none is left out of the values while it is empty. */
  defaults: Partial<Draft<z.input<Schema>>>;
  /** Saves, and may then navigate. What it throws is shown on the form. */
  onSubmit: (values: z.output<Schema>) => unknown;
  /** Goes back to the defaults after a save, as a comment box does. */
  clearOnSave?: boolean;
}

/** What a `FormScreen`, `FormSheet` or submit button needs of a form. */
export interface Submission {
  submit: () => void;
  busy: boolean;
  /** A refusal that belongs under no field. */
  failure: string | undefined;
  unsaved: boolean;
  /** Unlike `busy`, right even before the next render. */
  isSaving: () => boolean;
}

export interface SubmitForm<Values extends FieldValues> extends UseFormReturn<Values>, Submission {
  /** The names of the fields on the screen. */
  shownFields: Set<string>;
}

/** The type of the form for a schema, for a part that is handed one. */
export type FormFor<Schema extends FormSchema> = SubmitForm<Draft<z.input<Schema>>>;

export function useSubmitForm<Schema extends FormSchema>({
  schema,
  defaults,
  onSubmit,
  clearOnSave,
}: Options<Schema>): FormFor<Schema> {
  type Values = Draft<z.input<Schema>>;
  const language = useLanguage();
  const [shownFields] = useState(() => new Set<string>());
  const [failure, setFailure] = useState<string>();
  const saving = useRef(false);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  const given: FieldValues = defaults;
  function check(values: FieldValues) {
    const entries = Object.entries(values).filter(
      ([name, value]) => value !== null || given[name] !== undefined,
    );
    return validate(schema, Object.fromEntries(entries));
  }
  const place = (error: unknown) => placeErrors(explainFailure(error, language), [...shownFields]);

  const form = useForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver(values) {
      const checked = check(values);
      const faults = checked instanceof Problem ? place(checked).underFields : [];
      if (faults.length === 0) return { values, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const { field, message } of faults) set(errors, field, { type: 'validate', message });
      return { values: {}, errors };
    },
  });

  // A form that is opened by a link can be drawn before the person's sites have arrived.
  const [awaited] = useState(
    () => new Set(Object.keys(defaults).filter((name) => given[name] === undefined)),
  );
  useEffect(() => {
    for (const name of awaited) {
      if (given[name] === undefined) continue;
      awaited.delete(name);
      const field = name as FieldPath<Values>;
      if (form.getValues(field) === undefined)
        form.setValue(field, given[name] as never, { shouldValidate: true });
    }
  });

  function showRefusal(error: unknown) {
    const { underFields, banner } = place(error);
    setFailure(banner);
    underFields.forEach(({ field, message }, index) =>
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (!mounted.current) toast.failure(error);
  }

  async function save(values: Values) {
    const checked = check(values);
    // The resolver lets a fault through when no shown field can hold it.
    if (checked instanceof Problem) return showRefusal(checked);
    try {
      await onSubmit(checked);
    } catch (error) {
      return showRefusal(error);
    }
    if (clearOnSave) form.reset();
    else form.reset(values, { keepValues: true });
  }

  function submit() {
    if (saving.current) return;
    saving.current = true;
    setFailure(undefined);
    void form
      .handleSubmit(save)()
      .finally(() => (saving.current = false));
  }

  const { isSubmitting, dirtyFields } = form.formState;
  // `isDirty` would also count a field that merely has no default.
  const unsaved = Object.values(dirtyFields).some(hasChange);
  return {
    ...form,
    shownFields,
    submit,
    failure,
    busy: isSubmitting,
    unsaved,
    isSaving: () => saving.current,
  };
}

const hasChange = (mark: unknown): boolean =>
  typeof mark === 'object' && mark !== null ? Object.values(mark).some(hasChange) : mark === true;
