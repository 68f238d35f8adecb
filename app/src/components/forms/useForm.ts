import type { FieldRule, Problem } from '@agri/core/rules/fields';
import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Refusal, refusalOf } from '@/api/refusal';
import { useDraft } from './useDraft';

/** A field's name, or a part of one, such as `location.pin`. */
type Path<Values> = (keyof Values & string) | `${keyof Values & string}.${string}`;
type ValueAt<Values, Name> = Name extends keyof Values
  ? Values[Name]
  : Name extends `${infer Head extends keyof Values & string}.${infer Rest}`
    ? Values[Head] extends readonly (infer Item)[]
      ? Rest extends `${string}.${infer Part}`
        ? ValueAt<Item, Part>
        : Item
      : ValueAt<Values[Head], Rest>
    : string;

type Rules<Values> = Partial<Record<Path<Values>, FieldRule<unknown>>>;

/** What a field component takes. `form.field(name)` supplies all of it. */
export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  onBlur?: () => void;
  /** The binding of one part of a compound value. */
  part?: (name: string) => Pick<Binding<unknown>, 'error' | 'onBlur'>;
  /** Holds back the form while an upload is under way or has failed. */
  onUnfinished?: (unfinished: boolean) => void;
}

interface Options<Values> {
  initial: Values;
  /** The core's rule for each text field. */
  rules?: Rules<Values> | ((values: Values) => Rules<Values>);
  /** Whatever involves a list or several fields: a problem, or a sentence, against the field to correct. */
  check?: (values: Values) => Partial<Record<Path<Values>, Problem | string | false | null>>;
  /** A name under which unsent values are kept on the phone. */
  draft?: string;
  /** Gets the values as typed, and what was passed to `form.submit`. A `Refusal` that it throws is shown. */
  onSubmit: (values: Values, intent: string | undefined) => unknown;
}

export function useForm<Values extends object>({
  initial,
  rules = {},
  check,
  draft,
  onSubmit,
}: Options<Values>) {
  const { t } = useTranslation();
  const intent = useRef<string>(undefined);
  const [refused, setRefused] = useState<{ refusal: Refusal; values: Values } | null>(null);
  const [unfinished, setUnfinished] = useState<Record<string, boolean>>({});

  function problemsOf(values: Values): Record<string, string> {
    const found: Record<string, Problem | string | false | null | undefined> = { ...check?.(values) };
    const applying: Record<string, FieldRule<unknown> | undefined> =
      typeof rules === 'function' ? rules(values) : rules;
    for (const [path, rule] of Object.entries(applying)) {
      const read = rule?.((getIn(values, path) ?? '') as string);
      if (read && 'problem' in read) found[path] = read;
    }
    for (const [path, waiting] of Object.entries(unfinished)) {
      if (waiting) found[path] = t('common.files.unfinished');
    }
    const translate = t as (key: string, params?: object) => string;
    const word = (problem: Problem | string) =>
      typeof problem === 'string' ? problem : translate(`problems.${problem.problem}`, problem.params);
    return Object.fromEntries(
      Object.entries(found).flatMap(([path, problem]) => (problem ? [[path, word(problem)]] : [])),
    );
  }

  const formik = useFormik<Values>({
    initialValues: initial,
    validate: problemsOf,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async (values) => {
      setRefused(null);
      try {
        await onSubmit(values, intent.current);
        dropDraft();
      } catch (error) {
        setRefused({ refusal: refusalOf(error), values });
      }
    },
  });
  const { values, dirty } = formik;
  const dropDraft = useDraft(
    draft,
    dirty ? values : null,
    (saved) => void formik.setValues({ ...initial, ...saved }),
  );

  const problems = problemsOf(values);
  const submitted = formik.submitCount > 0;
  const serverFields = refused?.refusal.fields ?? {};

  function errorAt(path: string): string | undefined {
    if (problems[path]) return submitted || getIn(formik.touched, path) === true ? problems[path] : undefined;
    // The server's word stands until the field is changed.
    return getIn(refused?.values, path) === getIn(values, path) ? serverFields[path] : undefined;
  }

  const feedbackAt = (path: string) => ({
    error: errorAt(path),
    // Passing through an empty field is not yet a mistake.
    onBlur: () => {
      if (getIn(values, path)) void formik.setFieldTouched(path);
    },
  });

  function summary(): string | undefined {
    if (submitted && Object.keys(problems).length) return t('common.checkFields');
    if (!refused) return undefined;
    const paths = Object.keys(serverFields);
    if (!paths.length) return refused.refusal.message;
    const homeless = paths.filter((path) => getIn(values, path) === undefined);
    if (homeless.length) return homeless.map((path) => serverFields[path]).join(' ');
    return paths.some(errorAt) ? t('common.checkFields') : undefined;
  }

  const set = <Name extends Path<Values>>(name: Name, value: ValueAt<Values, Name>) =>
    void formik.setFieldValue(name, value);

  return {
    values,
    set,
    setAll: (changes: Partial<Values>) => void formik.setValues((current) => ({ ...current, ...changes })),
    field: <Name extends Path<Values>>(name: Name): Binding<ValueAt<Values, Name>> => ({
      value: (getIn(values, name) ?? '') as ValueAt<Values, Name>,
      onChange: (value) => set(name, value),
      ...feedbackAt(name),
      part: (part) => feedbackAt(`${name}.${part}`),
      onUnfinished: (waiting) => setUnfinished((all) => ({ ...all, [name]: waiting })),
    }),
    submit: (chosenIntent?: string) => {
      if (formik.isSubmitting) return;
      intent.current = chosenIntent;
      void formik.submitForm();
    },
    reset: () => {
      formik.resetForm({ values: initial });
      setRefused(null);
      dropDraft();
    },
    valid: !Object.keys(problems).length,
    busy: formik.isSubmitting,
    refusal: refused?.refusal ?? null,
    /** What is wrong with the form as a whole. */
    message: summary(),
    /** Closing now would lose typing. */
    unsaved: dirty && !draft,
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;
