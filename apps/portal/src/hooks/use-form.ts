import { check, type FieldProblems } from '@portal/contract';
import { useEffect, useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm as useHookForm,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { isApiError } from '../services/http';
import { useBackOnline } from './use-back-online';

type Name<Values> = keyof Values & string;

interface Focusable {
  focus: () => void;
}

export interface FormOptions<Values, Input> {
  /** Read once. Name fields as the request does, so that the server's messages find them. */
  defaults: Values;
  schema?: z.ZodType<Input>;
  /** Turns what was typed into the schema's input, where they differ. */
  toInput?: (values: Values) => unknown;
  /** Checks beyond the schema's, which they outrank. A string is a message already worded. */
  problems?: (values: Values) => { [Field in Name<Values>]?: FieldProblems[string] | string };
  /** Let a refusal throw (`.unwrap()`): it is shown at its fields, or else as `error`. */
  onSubmit: (input: Input, values: Values) => unknown;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  focusRef: (control: Focusable | null) => void;
  onSubmit: () => void;
}

export interface Form<Values> {
  values: Values;
  /** Spread onto a Field, Select, Choice, Checkbox or Switch. */
  field: <Field extends Name<Values>>(name: Field) => FieldBinding<Values[Field]>;
  set: <Field extends Name<Values>>(name: Field, value: Values[Field]) => void;
  /** Whether a field is one that is typed into. */
  isTyped: (name: string) => boolean;
  reset: (values?: Values) => void;
  submit: () => void;
  submitting: boolean;
  /** True while there are changes that no successful submission has saved. */
  dirty: boolean;
  /** A refusal that belongs to no field on screen, such as being offline. */
  error: string | undefined;
}

/** A form checked by the contract's rules. Nothing that fails ever clears what was typed. */
export function useForm<Values extends FieldValues, Input = Values>(
  options: FormOptions<Values, Input>,
): Form<Values> {
  const { t } = useTranslation(['problems', 'common']);
  const form = useHookForm<Values>({ defaultValues: options.defaults as DefaultValues<Values> });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const values = form.watch();
  const controls = useRef(new Map<string, Focusable | null>());
  const running = useRef(false);

  const drawing = new Set<string>();
  const drawn = useRef(drawing);
  useEffect(() => {
    drawn.current = drawing;
  });
  useBackOnline(() => {
    if (errors.root?.type === 'offline')
      form.setError('root', { message: t('common:error.backOnline') });
  });

  function show(messages: Record<string, string>, general?: string, type?: string): void {
    const names = Object.keys(values).filter(name => messages[name] && drawn.current.has(name));
    for (const name of names) form.setError(name as Path<Values>, { message: messages[name] });
    const homeless = Object.entries(messages).find(([name]) => !names.includes(name))?.[1];
    const message = homeless ?? (names.length ? undefined : general);
    if (message) form.setError('root', { message, type });
    controls.current.get(names[0] ?? '')?.focus();
  }

  async function checkAndSend(current: Values): Promise<void> {
    const raw = options.toInput?.(current) ?? current;
    const checked = options.schema ? check(options.schema, raw) : { ok: true as const, value: raw };
    const messages: Record<string, string> = {};
    for (const found of [checked.ok ? {} : checked.fields, options.problems?.(current) ?? {}])
      for (const [name, problem] of Object.entries<FieldProblems[string] | string>(found))
        if (problem)
          messages[name] =
            typeof problem === 'string' ? problem : t(problem.key, { ...problem.params });
    if (!checked.ok || Object.keys(messages).length) return show(messages);
    try {
      await options.onSubmit(checked.value as Input, current);
    } catch (error) {
      if (isApiError(error)) show(error.fields ?? {}, error.message, error.code);
      else show({}, t('common:error.server'));
    }
  }

  function submit(): void {
    if (running.current) return;
    running.current = true;
    form.clearErrors();
    void form
      .handleSubmit(checkAndSend)()
      .finally(() => (running.current = false));
  }

  const set: Form<Values>['set'] = (name, value) => {
    form.setValue(name as string as Path<Values>, value, { shouldDirty: true });
    form.clearErrors(name as string as Path<Values>);
  };

  return {
    values,
    set,
    field(name) {
      drawing.add(name);
      return {
        value: values[name],
        onChange: value => set(name, value),
        error: errors[name]?.message as string | undefined,
        focusRef: control => void controls.current.set(name, control),
        onSubmit: submit,
      };
    },
    isTyped: name => controls.current.has(name),
    reset: next => form.reset(next),
    submit,
    submitting: isSubmitting,
    dirty: isDirty && !isSubmitting && !isSubmitSuccessful,
    error: errors.root?.message,
  };
}
