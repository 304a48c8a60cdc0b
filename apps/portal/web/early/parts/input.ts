import { useState } from 'react';
import type { FieldBinding, Form, FormOptions } from '../../../src/hooks/use-form';
import { currentLocale } from '../../../src/i18n/i18n';
import { headStart } from '../../../src/platform/early-reply/head-start.web';
import type { EarlyForm } from '../../../src/platform/early-view/types';
import type { ApiError } from '../../../src/services/http';
import { call } from '../../boot/call';
import { dataOf } from '../reads';
import { redraw } from '../state';

// What a visitor types and opens. It is kept in the head start, where the app's screen finds it.

type Values = Record<string, string>;

interface Sent {
  unwrap: () => Promise<unknown>;
}

const typed = (): EarlyForm<Values> | undefined => headStart().input.form as EarlyForm<Values>;

export function useOpenPart(name: string): [boolean, (open: boolean) => void] {
  return [
    false,
    open => {
      headStart().input[name] = open;
      redraw();
    },
  ];
}

export const useEarlyForm = (): void => undefined;

function send(url: string, body: Values): Sent {
  const made = call(url, { body, locale: currentLocale() });
  // The app's form takes this reply as its own, so that a wrong PIN is counted once.
  const form: EarlyForm<Values> = {
    values: body,
    resume(submit) {
      headStart().calls[url] = made;
      submit();
      // Values that the form itself refuses are never sent, and must leave no reply behind.
      setTimeout(() => delete headStart().calls[url]);
    },
  };
  headStart().input.form = form;
  return { unwrap: () => dataOf(made) };
}

export const authApi = {
  useCustomerSignInMutation: (): [(body: Values) => Sent] => [body => send('/auth/customer', body)],
};

export function useForm({
  defaults,
  onSubmit,
}: FormOptions<Values, Values>): Pick<Form<Values>, 'field' | 'submit' | 'submitting' | 'error'> {
  const [submitting, setSubmitting] = useState(false);
  const [refusal, setRefusal] = useState<ApiError>();
  const values = (): Values => typed()?.values ?? defaults;

  function submit(): void {
    if (submitting) return;
    setSubmitting(true);
    setRefusal(undefined);
    // After a success it stays busy, until Home or the app replaces it.
    Promise.resolve(onSubmit(values(), values())).catch((error: ApiError) => {
      setRefusal(error);
      setSubmitting(false);
    });
  }

  const field = (name: string): FieldBinding<string> => ({
    value: values()[name] ?? '',
    onChange(value) {
      // As in the app, a sign-in that is on its way is not called off by more typing.
      const resume = submitting ? typed()?.resume : undefined;
      headStart().input.form = { values: { ...values(), [name]: value }, resume };
      redraw();
    },
    error: refusal?.fields?.[name],
    focusRef: () => undefined,
    onSubmit: submit,
  });
  return { field, submit, submitting, error: refusal?.fields ? undefined : refusal?.message };
}
