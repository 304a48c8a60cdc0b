import {
  type Branch,
  LIMITS,
  type Outage,
  outageCreateRequest,
  outageEditRequest,
} from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Field } from '../../../components/field';
import { Page } from '../../../components/page';
import { Select } from '../../../components/select';
import { Empty } from '../../../components/states';
import { showToast } from '../../../components/toast';
import { Checkbox } from '../../../components/toggles';
import { type FieldBinding, useForm } from '../../../hooks/use-form';
import { usePagedRead, useRead } from '../../../hooks/use-read';
import { serviceApi } from '../../../store/service-api';
import { useBranches, useLikelyBranch } from '../branch-choice';
import { BranchSelect } from '../parts/branch-select';
import { NEW } from '../parts/directory';
import { FormScreen, PageOnceLoaded } from '../parts/form-screen';
import { useEveryPage } from '../parts/use-every-page';
import { type StaffScreenProps, useStaffNavigation } from '../routes';
import { instantOf, type Moment, MomentField, momentOf, roundedUp } from './moment-field';

const HOUR = 3_600_000;

function AreaSelect({
  branchId,
  ...field
}: FieldBinding<string> & { branchId: string }): ReactNode {
  const { t } = useTranslation('service');
  const areas = useRead(serviceApi.endpoints.outageAreas, branchId).data;
  const all = [{ name: '', customers: areas?.customers }, ...(areas?.sectors ?? [])];
  const reach = (count: number | undefined): string | undefined =>
    count === undefined ? undefined : t('outages.reaches', { count });
  return (
    <Select
      label={t('outages.area')}
      hint={reach(all.find(({ name }) => name === field.value)?.customers)}
      options={all.map(({ name, customers }) => ({
        value: name,
        label: name || t('outages.wholeBranch'),
        detail: reach(customers),
      }))}
      {...field}
    />
  );
}

function OutageForm({ outage, branches }: { outage?: Outage; branches: Branch[] }): ReactNode {
  const { t } = useTranslation('service');
  const navigation = useStaffNavigation();
  const [post] = serviceApi.usePostOutageMutation();
  const [edit] = serviceApi.useEditOutageMutation();
  const likely = useLikelyBranch(branches);
  const [soon] = useState(() => roundedUp(Date.now() + 2 * HOUR));
  const [opened] = useState(outage);
  const form = useForm({
    defaults: {
      branchId: outage?.branchId ?? likely?.id ?? null,
      sector: '',
      message: outage?.message ?? '',
      planned: outage?.state === 'planned',
      startsAt: momentOf(outage ? Date.parse(outage.startsAt) : soon),
      endKnown: Boolean(outage?.expectedEnd),
      expectedEnd: momentOf(outage?.expectedEnd ? Date.parse(outage.expectedEnd) : soon),
    },
    schema: outageCreateRequest,
    toInput: ({ planned, startsAt, endKnown, expectedEnd, ...values }) => ({
      ...values,
      startsAt: planned ? instantOf(startsAt) : undefined,
      expectedEnd: endKnown ? instantOf(expectedEnd) : null,
    }),
    async onSubmit(input) {
      // After a colleague's update is shown, saving again overrules it.
      const { message, startsAt, expectedEnd } = (conflict ? outage : opened) ?? {};
      const expected = { message, startsAt, expectedEnd };
      await (
        outage ? edit({ id: outage.id, ...outageEditRequest.parse(input), expected }) : post(input)
      ).unwrap();
      showToast(t('outages.told'));
      navigation.goBack();
    },
  });
  const conflict: boolean = outage?.updatedAt !== opened?.updatedAt;
  const { branchId, planned, endKnown } = form.values;

  function moveStart(start: Moment): void {
    form.set('startsAt', start);
    const from = instantOf(start);
    if (from && instantOf(form.values.expectedEnd) <= from)
      form.set('expectedEnd', momentOf(Date.parse(from) + 2 * HOUR));
  }

  function plan(later: boolean): void {
    form.set('planned', later);
    if (later) moveStart(form.values.startsAt);
  }

  return (
    <FormScreen
      form={form}
      title={t(outage ? 'outages.updateTitle' : 'outages.post')}
      submitLabel={t(outage ? 'outages.submitUpdate' : 'outages.submit')}
    >
      {conflict && (
        <Banner tone="warning" message={t('outages.meanwhile', { message: outage?.message })} />
      )}
      {!outage && (
        <BranchSelect
          branches={branches}
          {...form.field('branchId')}
          onChange={chosen => {
            form.set('sector', '');
            form.set('branchId', chosen);
          }}
        />
      )}
      {!outage && branchId && <AreaSelect branchId={branchId} {...form.field('sector')} />}
      <Field
        multiline
        label={t('outages.message')}
        hint={t('outages.messageHint', { max: LIMITS.reason })}
        {...form.field('message')}
        onSubmit={undefined}
      />
      {!outage && (
        <Checkbox label={t('outages.isPlanned')} {...form.field('planned')} onChange={plan} />
      )}
      {planned && (
        <MomentField label={t('outages.start')} {...form.field('startsAt')} onChange={moveStart} />
      )}
      <Checkbox label={t('outages.endKnown')} {...form.field('endKnown')} />
      {endKnown && <MomentField label={t('outages.end')} {...form.field('expectedEnd')} />}
    </FormScreen>
  );
}

export default function OutageScreen({ route }: StaffScreenProps<'Outage'>): ReactNode {
  const { t } = useTranslation('service');
  const { id } = route.params;
  const branches = useBranches();
  const open = useEveryPage(
    usePagedRead(serviceApi.endpoints.outages, { state: 'open' }, { skip: id === NEW }),
  );
  if (id === NEW) {
    return (
      <PageOnceLoaded title={t('outages.post')} read={branches}>
        {all => <OutageForm branches={all} />}
      </PageOnceLoaded>
    );
  }
  const outage = open.data?.find(one => one.id === id);
  const title = t('outages.updateTitle');
  return (
    <PageOnceLoaded title={title} read={open.fresh || outage ? open : { ...open, data: undefined }}>
      {() =>
        outage ? (
          <OutageForm outage={outage} branches={[]} />
        ) : (
          <Page title={title}>
            <Empty icon="check-circle" tone="good" title={t('outages.over')} />
          </Page>
        )
      }
    </PageOnceLoaded>
  );
}
