import { type ReactNode, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Pill } from '../../../components/pill';
import { Empty, Loaded } from '../../../components/states';
import { showToast } from '../../../components/toast';
import { space, useIsWide } from '../../../theme/theme';
import { DetailContext, Directory, type DirectoryProps, NEW } from '../parts/directory';
import type { FormState } from '../parts/form-dialog';

interface RecordDirectoryProps<Item> extends Omit<DirectoryProps<Item>, 'detail' | 'add'> {
  id: string | undefined;
  /** Absent for an account that may only look. */
  newLabel?: string;
  renderForm: (item: Item | undefined) => ReactNode;
}

/** A short list of records that can be deactivated, whose detail is the form that edits one. */
export function RecordDirectory<Item extends { id: string; active: boolean }>({
  id,
  newLabel,
  renderForm,
  entry,
  ...directory
}: RecordDirectoryProps<Item>): ReactNode {
  const { t } = useTranslation('staff');
  const item = directory.read.data?.find(one => one.id === id);
  const content = (
    <Loaded read={directory.read}>
      {() =>
        item || id === NEW ? renderForm(item) : <Empty icon="search" title={t('notInList')} />
      }
    </Loaded>
  );
  const title = item ? entry(item).title : (id === NEW && newLabel) || directory.title;
  return (
    <Directory
      {...directory}
      add={newLabel ? { label: newLabel } : undefined}
      entry={one => ({
        ...entry(one),
        pill: !one.active && <Pill tone="quiet" label={t('deactivated')} />,
      })}
      detail={id ? { id, title, content } : undefined}
    />
  );
}

/** Says that the record was saved, and returns to the list. */
export function useRecordSaved(): () => void {
  const { t } = useTranslation('staff');
  const { close } = useContext(DetailContext);
  return () => {
    showToast(t('saved'));
    close();
  };
}

interface RecordFormProps {
  title: string;
  form: FormState;
  children: ReactNode;
}

export function RecordForm({ title, form, children }: RecordFormProps): ReactNode {
  const { t } = useTranslation();
  const { setDirty } = useContext(DetailContext);
  useEffect(() => {
    setDirty(form.dirty);
    return () => setDirty(false);
  }, [form.dirty, setDirty]);
  return (
    <Card title={useIsWide() ? title : undefined} gap={space.l}>
      {children}
      <Banner tone="bad" message={form.error} />
      <Button label={t('action.save')} busy={form.submitting} onPress={form.submit} />
    </Card>
  );
}
