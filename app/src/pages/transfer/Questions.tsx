import { roles } from '@keyround/core/access/roles';
import type { ImportOptions, ImportResult, Layout, Notation } from '@keyround/core/transfer/contract';
import { readableFieldsOf, type ListKind } from '@keyround/core/transfer/fields';
import { optionsOf } from '../../components/sheet/options';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { joinMeta } from '../../utils/joinMeta';
import { Question } from './Question';
import { lacksDefault, remapped, SITE_FIELDS, sortErrors } from './trialReading';

type Props = {
  kind: ListKind;
  result: ImportResult;
  options: ImportOptions;
  onChoose: (options: ImportOptions) => void;
};

const forgottenColumns: ImportOptions = {
  columns: undefined,
  day_first: undefined,
  month_first: undefined,
  decimal_point: undefined,
  decimal_comma: undefined,
};

/** Whatever the file leaves open, each settled with a tap. */
export function Questions({ kind, result, options, onChoose }: Props) {
  const t = useTexts('transfer');
  const common = useTexts('common');
  const language = useLanguage();
  const format = useFormat();
  const { active: sites } = useSites();
  const { layout } = result;
  const fields = readableFieldsOf(kind);
  const { open } = sortErrors(result);
  const unplaced = open
    .filter((error) => error.code.startsWith('column_') && !lacksDefault(error))
    .flatMap(({ field }) => field ?? []);
  const hasColumn = (field: string) => layout.columns.some((column) => column.field === field);
  const asksDefault = (field: string, answer?: string) =>
    field in fields &&
    (answer !== undefined ||
      !hasColumn(field) ||
      open.some((error) => error.field === field && lacksDefault(error)));

  function answerNotation({ field, readings }: Layout['questions'][number], answer: Notation) {
    const lists = readings.map(({ notation }) => {
      const others = options[notation]?.filter((each) => each !== field) ?? [];
      return [notation, notation === answer ? [...others, field] : others] as const;
    });
    onChoose(Object.fromEntries(lists));
  }

  return (
    <>
      {layout.sheets.length > 1 && (
        <Question
          title={t('ask.sheet')}
          options={optionsOf(layout.sheets, String)}
          answer={
            open.some(({ code }) => code === 'which_sheet')
              ? options.sheet
              : (options.sheet ?? layout.sheet ?? '')
          }
          onAnswer={(sheet) => onChoose({ ...forgottenColumns, sheet })}
        />
      )}
      {unplaced.map((field) => (
        <Question
          key={field}
          title={t('ask.column', { field: fields[field]?.[language] ?? field })}
          hint={hasColumn(field) ? undefined : t('ask.column.hint')}
          options={layout.columns.map(({ header, examples }, value) => ({
            value,
            label: joinMeta([header, examples[0]]),
          }))}
          onAnswer={(index) => onChoose(remapped(layout, index, field))}
        />
      ))}
      {layout.questions.map((question) => (
        <Question
          key={question.field}
          title={t('ask.notation', { example: question.example })}
          hint={t('ask.notation.hint', { header: question.header })}
          options={question.readings.map(({ notation, value }) => ({
            value: notation,
            label:
              fields[question.field]?.type === 'date'
                ? format.date(value)
                : t(value.includes('.') ? 'about' : 'exactly', { number: Math.round(Number(value)) }),
          }))}
          answer={
            question.readings.find(({ notation }) => options[notation]?.includes(question.field))?.notation
          }
          onAnswer={(notation) => answerNotation(question, notation)}
        />
      ))}
      {sites.length > 1 && SITE_FIELDS.some((field) => asksDefault(field, options.site_id)) && (
        <Question
          title={t('ask.site')}
          hint={SITE_FIELDS.some(hasColumn) ? t('ask.silent') : undefined}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          answer={options.site_id}
          onAnswer={(site_id) => onChoose({ site_id })}
        />
      )}
      {asksDefault('role', options.role) && (
        <Question
          title={t('ask.role')}
          hint={hasColumn('role') ? t('ask.silent') : undefined}
          options={optionsOf(roles, (role) => common(`role.${role}`))}
          answer={options.role}
          onAnswer={(role) => onChoose({ role })}
        />
      )}
    </>
  );
}
