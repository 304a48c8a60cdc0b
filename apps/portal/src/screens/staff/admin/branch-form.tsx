import { type Branch, branchCreateRequest, branchEditRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import type { Option } from '../../../components/choice';
import { Field } from '../../../components/field';
import { Divider } from '../../../components/layout';
import { Select } from '../../../components/select';
import { Text } from '../../../components/text';
import { Switch } from '../../../components/toggles';
import { useRead } from '../../../hooks/use-read';
import { adminApi } from '../../../store/staff-admin-api';
import { CardReadiness } from '../cards/card-readiness';
import { useRecordForm } from '../parts/use-record-form';
import { RecordForm, useRecordSaved } from './record-directory';

/** Puts the current value first, where it shows without a search and before the list has loaded. */
function currentFirst(options: Option<string>[], value: string): Option<string>[] {
  if (!value) return options;
  const current = options.find(option => option.value === value) ?? { value, label: value };
  return [current, ...options.filter(option => option !== current)];
}

function Section({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <>
      <Divider />
      <Text variant="strong" level={2}>
        {title}
      </Text>
      <Text variant="detail" tone="quiet">
        {hint}
      </Text>
    </>
  );
}

export function BranchForm({ branch }: { branch: Branch | undefined }): ReactNode {
  const { t } = useTranslation('staff');
  const choices = useRead(adminApi.endpoints.branchChoices, undefined);
  const [create] = adminApi.useCreateBranchMutation();
  const [edit] = adminApi.useEditBranchMutation();
  const form = useRecordForm({
    defaults: {
      name: branch?.name ?? '',
      currency: branch?.currency ?? '',
      timezone: branch?.timezone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      phone: branch?.phone ?? '',
      bankName: branch?.bankName ?? '',
      bankAccount: branch?.bankAccount ?? '',
      bankHolder: branch?.bankHolder ?? '',
      cardEnabled: branch?.cardEnabled ?? false,
      legalName: branch?.legalName ?? '',
      taxId: branch?.taxId ?? '',
      active: branch?.active ?? true,
    },
    problems: ({ currency }) => ({ currency: currency ? undefined : t('branches.chooseCurrency') }),
    create: { schema: branchCreateRequest, send: input => create(input).unwrap() },
    edit: branch && {
      schema: branchEditRequest,
      send: changes => edit({ id: branch.id, ...changes }).unwrap(),
    },
    onSaved: useRecordSaved(),
  });
  const { currencies = [], timezones = [] } = choices.data ?? {};
  const currencyOptions = currencies.map(({ code, name }) => ({
    value: code,
    label: `${code} · ${name}`,
  }));
  const zoneOptions = timezones.map(({ id, name }) => ({ value: id, label: id, detail: name }));
  return (
    <RecordForm title={branch?.name ?? t('branches.new')} form={form}>
      <Field label={t('field.name')} {...form.field('name')} />
      {!choices.data && (
        <Banner tone="warning" message={choices.error?.message} onPress={choices.refresh} />
      )}
      <Select
        label={t('field.currency')}
        hint={t('branches.currencyHint')}
        options={currentFirst(currencyOptions, form.values.currency)}
        {...form.field('currency')}
      />
      <Select
        label={t('field.timezone')}
        hint={t('branches.timezoneHint')}
        options={currentFirst(zoneOptions, form.values.timezone)}
        {...form.field('timezone')}
      />
      <Field label={t('field.phone')} inputMode="tel" {...form.field('phone')} />

      <Section title={t('branches.payments')} hint={t('branches.paymentsHint')} />
      <Field label={t('field.bankName')} {...form.field('bankName')} />
      <Field label={t('field.bankAccount')} {...form.field('bankAccount')} />
      <Field label={t('field.bankHolder')} {...form.field('bankHolder')} />
      <Switch label={t('field.cardEnabled')} {...form.field('cardEnabled')} />
      <CardReadiness currency={form.values.currency} cardEnabled={form.values.cardEnabled} />

      <Section title={t('branches.documents')} hint={t('branches.documentsHint')} />
      <Field label={t('field.legalName')} {...form.field('legalName')} />
      <Field label={t('field.taxId')} {...form.field('taxId')} />
      {branch && (
        <Switch
          label={t('field.active')}
          detail={t('branches.activeHint')}
          {...form.field('active')}
        />
      )}
    </RecordForm>
  );
}
