import { type Branch, type FeedKey, feedKeyRequest, type NewFeedKey } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { ListCard } from '../../../components/card';
import { Choice } from '../../../components/choice';
import { useConfirm } from '../../../components/confirm';
import { CopyButton } from '../../../components/copy-button';
import { DetailRow } from '../../../components/detail-row';
import { Dialog } from '../../../components/dialog';
import { Field } from '../../../components/field';
import { ListRow } from '../../../components/list-row';
import { Page } from '../../../components/page';
import { PagedList } from '../../../components/paged-list';
import { Pill } from '../../../components/pill';
import { useForm } from '../../../hooks/use-form';
import { usePortal } from '../../../hooks/use-portal';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { serviceApi } from '../../../store/service-api';
import { forOwners } from '../admin/owner-only';
import { useBranches } from '../branch-choice';
import { FormDialog } from '../parts/form-dialog';

function KeyShown({ made, onClose }: { made: NewFeedKey; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['service', 'common']);
  const facts = [
    [t('routers.address'), `${usePortal()?.publicUrl}/api/service-feed`],
    [t('routers.key'), made.key],
  ] as const;
  const done = <Button label={t('common:action.done')} onPress={onClose} />;
  return (
    <Dialog open title={made.name} footer={done}>
      <Banner tone="warning" message={t('routers.shownOnce')} />
      {facts.map(([label, value]) => (
        <DetailRow key={label} {...{ label, value }}>
          <CopyButton {...{ label, value }} />
        </DetailRow>
      ))}
    </Dialog>
  );
}

function NewKeyDialog({
  branches,
  onClose,
}: {
  branches: Branch[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['service', 'staff']);
  const [create, { data: made }] = serviceApi.useCreateFeedKeyMutation();
  const form = useForm({
    defaults: { name: '', branchId: '' },
    schema: feedKeyRequest,
    toInput: ({ name, branchId }) => ({ name, branchId: branchId || undefined }),
    onSubmit: input => create(input).unwrap(),
  });
  if (made) return <KeyShown {...{ made, onClose }} />;
  return (
    <FormDialog {...{ form, onClose }} title={t('routers.add')} submitLabel={t('routers.add')}>
      <Field
        autoFocus
        label={t('staff:field.name')}
        hint={t('routers.nameHint')}
        {...form.field('name')}
      />
      {branches.length > 1 && (
        <Choice
          label={t('routers.reads')}
          options={[
            { value: '', label: t('staff:allBranches') },
            ...branches.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.field('branchId')}
        />
      )}
    </FormDialog>
  );
}

function KeyCard({ feedKey, reads }: { feedKey: FeedKey; reads: string }): ReactNode {
  const { t } = useTranslation('service');
  const format = useFormat();
  const confirm = useConfirm();
  const [revoke, revoking] = serviceApi.useRevokeFeedKeyMutation();
  const { id, name, lastUsedAt, revokedAt } = feedKey;
  const used = lastUsedAt
    ? t('routers.used', { when: format.dateTime(lastUsedAt) })
    : t('routers.unused');

  async function askToRevoke(): Promise<void> {
    const question = {
      title: t('routers.revokeTitle', { name }),
      message: t('routers.revokeMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('routers.revoke'), danger: true }))
      void revoke({ id });
  }

  return (
    <ListCard>
      <ListRow
        icon="key"
        tone={revokedAt ? 'quiet' : 'brand'}
        title={name}
        subtitle={`${reads} · ${used}`}
        action={
          revokedAt ? (
            <Pill tone="quiet" label={t('routers.revoked')} />
          ) : (
            <Button
              compact
              variant="danger"
              label={t('routers.revoke')}
              busy={revoking.isLoading}
              onPress={askToRevoke}
            />
          )
        }
      />
      <Banner tone="bad" message={revoking.error?.message} />
    </ListCard>
  );
}

export default forOwners(function RoutersScreen(): ReactNode {
  const { t } = useTranslation(['service', 'staff']);
  const read = usePagedRead(serviceApi.endpoints.feedKeys, undefined);
  const branches = useBranches().data ?? [];
  const [adding, setAdding] = useState(false);
  const add = <Button icon="plus" label={t('routers.add')} onPress={() => setAdding(true)} />;
  const reads = ({ branchId }: FeedKey): string =>
    branchId ? (branches.find(({ id }) => id === branchId)?.name ?? '') : t('staff:allBranches');
  return (
    <Page
      title={t('routers.title')}
      subtitle={t('routers.about')}
      read={read}
      scroll={false}
      footer={add}
    >
      <PagedList
        read={read}
        empty={{ icon: 'share-2', title: t('routers.none'), message: t('routers.noneHint') }}
        renderItem={feedKey => <KeyCard feedKey={feedKey} reads={reads(feedKey)} />}
      />
      {adding && <NewKeyDialog branches={branches} onClose={() => setAdding(false)} />}
    </Page>
  );
});
