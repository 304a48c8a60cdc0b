import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { type Form, type FormOptions, useForm } from '../../../hooks/use-form';
import { isApiError } from '../../../services/http';

interface Saver<Input> {
  schema: z.ZodType<Input>;
  send: (input: Input) => Promise<unknown>;
}

interface RecordFormOptions<Values, New, Edit> extends Pick<
  FormOptions<Values, unknown>,
  'toInput' | 'problems'
> {
  /** The record's values as last read. Fields that the user has not changed follow them. */
  defaults: Values;
  create: Saver<New>;
  /** Given when the record exists already. Its call must have the record read again when refused. */
  edit: Saver<Edit> | undefined;
  onSaved: () => void;
}

const same = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

function only(fields: object, keep: (name: string) => boolean): object {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => keep(name)));
}

/**
 * A form that creates or edits. An edit sends what was changed, with the values that the form
 * showed. If a colleague has changed one since, it is refused and that field takes their value.
 */
export function useRecordForm<Values extends FieldValues, New extends object, Edit extends object>({
  create,
  edit,
  onSaved,
  ...options
}: RecordFormOptions<Values, New, Edit>): Form<Values> {
  type Name = keyof Values & string;
  const { t } = useTranslation('staff');
  const { defaults, toInput = values => values } = options;
  const [shown, setShown] = useState(defaults);
  const [outdated, setOutdated] = useState<Partial<Record<string, string>>>({});

  function noteOn(name: string, values: Values): string {
    const typed: unknown = values[name];
    return typed && typeof typed === 'string' && form.isTyped(name) && typed !== shown[name]
      ? t('outdated.overTyped', { typed })
      : t('outdated.field');
  }

  const form: Form<Values> = useForm<Values, New | Edit>({
    ...options,
    schema: (edit ?? create).schema,
    async onSubmit(input, values) {
      if (!edit) return create.send(input as New).then(onSaved);
      setOutdated({});
      const changes = only(input, name => !same(values[name], shown[name]));
      const expected = only(toInput(shown) as object, name => name in input);
      try {
        await edit.send({ ...changes, expected } as Edit);
      } catch (error) {
        if (!isApiError(error) || error.code !== 'outdated') throw error;
        const names = Object.keys(error.fields ?? {}).filter(name => name in values) as Name[];
        setOutdated(Object.fromEntries(names.map(name => [name, noteOn(name, values)])));
        for (const name of names) form.set(name, shown[name]);
        throw { ...error, fields: undefined };
      }
      onSaved();
    },
  });

  const names = Object.keys(defaults) as Name[];
  const untouched = (name: Name): boolean => same(form.values[name], shown[name]);
  const behind = names.filter(
    name =>
      !same(defaults[name], shown[name]) &&
      (untouched(name) || same(form.values[name], defaults[name])),
  );
  const catchUp = useEffectEvent(() => {
    for (const name of behind) form.set(name, defaults[name]);
    setShown({ ...shown, ...only(defaults, name => behind.includes(name)) });
  });
  const due = Boolean(edit) && behind.length > 0 && !form.submitting;
  useEffect(() => {
    if (due) catchUp();
  });

  if (!edit) return form;
  return {
    ...form,
    dirty: !form.submitting && !names.every(untouched),
    field(name) {
      const field = form.field(name);
      return { ...field, error: field.error ?? (untouched(name) ? outdated[name] : undefined) };
    },
  };
}
