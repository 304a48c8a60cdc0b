import type { ReactNode } from 'react';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Page } from '../../../components/page';
import type { Read } from '../../../components/read';
import { Loaded } from '../../../components/states';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { space } from '../../../theme/theme';
import type { FormState } from './form-dialog';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: FormState;
  submitLabel: string;
  children: ReactNode;
}

/** A page that is one form. */
export function FormScreen({ form, submitLabel, children, ...page }: FormScreenProps): ReactNode {
  useDiscardGuard(form.dirty);
  const footer = (
    <>
      <Banner tone="bad" message={form.error} />
      <Button label={submitLabel} busy={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <Page {...page} footer={footer}>
      <Card gap={space.l}>{children}</Card>
    </Page>
  );
}

interface PageOnceLoadedProps<Data> {
  title: string;
  read: Read<Data>;
  /** Draws a page of its own. */
  children: (data: Data) => ReactNode;
}

/** Holds a form's page back until the record that fills it in has been read. */
export function PageOnceLoaded<Data>(props: PageOnceLoadedProps<Data>): ReactNode {
  const { title, read, children } = props;
  if (read.data !== undefined) return children(read.data);
  return (
    <Page title={title}>
      <Loaded read={read}>{children}</Loaded>
    </Page>
  );
}
