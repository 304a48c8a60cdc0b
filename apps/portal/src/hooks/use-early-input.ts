import { useLayoutEffect, useState } from 'react';
import { earlyView } from '../platform/early-view';
import type { EarlyForm } from '../platform/early-view/types';
import type { Form } from './use-form';

/** Whether a dialog or sheet is open. One that was asked for before the web app ran starts open. */
export function useOpenPart(name: string): [boolean, (open: boolean) => void] {
  const [open, setOpen] = useState(false);
  useLayoutEffect(() => earlyView.receive(name, setOpen), [name]);
  return [open, setOpen];
}

/** Gives a form what was typed into it before the web app ran, and finishes sending it. */
export function useEarlyForm<Values extends object>(form: Form<Values>): void {
  useLayoutEffect(() =>
    earlyView.receive('form', ({ values, resume }: EarlyForm<Values>) => {
      for (const name of Object.keys(values) as (keyof Values & string)[])
        form.set(name, values[name]);
      resume?.(form.submit);
    }),
  );
}
