import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { type Form, type FormOptions, useForm } from '../../../hooks/use-form';

interface Saver<Input> {
  schema: z.ZodType<Input>;
  send: (input: Input) => Promise<unknown>;
}

interface RecordFormOptions<Values, New, Edit> extends Pick<
  FormOptions<Values, unknown>,
  'defaults' | 'toInput' | 'problems'
> {
  create: Saver<New>;
  /** Given when the record exists already. */
  edit: Saver<Edit> | undefined;
  onSaved: () => void;
}

/** A form that creates or edits. An edit sends only what was changed, so it undoes nobody else's. */
export function useRecordForm<Values extends FieldValues, New extends object, Edit extends object>({
  create,
  edit,
  onSaved,
  ...options
}: RecordFormOptions<Values, New, Edit>): Form<Values> {
  const [opened] = useState(options.defaults);
  return useForm<Values, New | Edit>({
    ...options,
    schema: (edit ?? create).schema,
    async onSubmit(input, values) {
      const changes = Object.entries(input).filter(
        ([name]) => JSON.stringify(values[name]) !== JSON.stringify(opened[name]),
      );
      if (!edit) await create.send(input as New);
      else if (changes.length) await edit.send(Object.fromEntries(changes) as Edit);
      onSaved();
    },
  });
}
