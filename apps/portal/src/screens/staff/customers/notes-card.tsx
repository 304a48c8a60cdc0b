import { type CustomerNote, customerNoteRequest } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button, IconButton } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { Field } from '../../../components/field';
import { Column, Row } from '../../../components/layout';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/text';
import { useForm } from '../../../hooks/use-form';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { customersApi } from '../../../store/staff-customers-api';
import { FormDialog } from '../parts/form-dialog';

const NOTES_AT_A_TIME = 3;

function NoteDialog({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const [add] = customersApi.useAddNoteMutation();
  const form = useForm({
    defaults: { text: '' },
    schema: customerNoteRequest,
    onSubmit: ({ text }) => add({ id, text }).unwrap().then(onClose),
  });
  return (
    <FormDialog {...{ form, onClose }} title={t('notes.add')} submitLabel={t('common:action.save')}>
      <Field multiline label={t('notes.text')} hint={t('notes.private')} {...form.field('text')} />
    </FormDialog>
  );
}

function Note({ note }: { note: CustomerNote }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const confirm = useConfirm();
  const [remove, removal] = customersApi.useRemoveNoteMutation();
  async function askToRemove(): Promise<void> {
    const question = {
      title: t('notes.removeTitle'),
      message: note.text,
      confirmLabel: t('notes.remove'),
    };
    if (await confirm({ ...question, danger: true })) void remove({ id: note.id });
  }
  return (
    <>
      <Row>
        <Column grow gap={2}>
          <Text selectable variant="detail">
            {note.text}
          </Text>
          <Text
            variant="caption"
            tone="quiet"
          >{`${format.day(note.day)} · ${note.authorName}`}</Text>
        </Column>
        <IconButton
          icon="trash-2"
          tone="quiet"
          label={t('notes.remove')}
          busy={removal.isLoading}
          onPress={askToRemove}
        />
      </Row>
      <Banner tone="bad" message={removal.error?.message} />
    </>
  );
}

export function NotesCard({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const read = usePagedRead(customersApi.endpoints.notes, {
    id: customerId,
    limit: NOTES_AT_A_TIME,
  });
  const [adding, setAdding] = useState(false);
  const add = (
    <Button
      compact
      variant="plain"
      icon="plus"
      label={t('notes.add')}
      onPress={() => setAdding(true)}
    />
  );
  return (
    <Card spacing="rows" title={t('notes.title')} action={add}>
      <Loaded read={read}>{notes => notes.map(note => <Note key={note.id} note={note} />)}</Loaded>
      {read.hasMore && (
        <Button
          compact
          variant="plain"
          label={t('common:action.showMore')}
          busy={read.loadingMore}
          onPress={read.loadMore}
        />
      )}
      {adding && <NoteDialog id={customerId} onClose={() => setAdding(false)} />}
    </Card>
  );
}
