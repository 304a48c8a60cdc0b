import { type Portal, portalEditRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/field';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { useRead } from '../../../hooks/use-read';
import { portalApi } from '../../../store/portal';
import { adminApi } from '../../../store/staff-admin-api';
import { forOwners } from '../admin/owner-only';
import { FormScreen, PageOnceLoaded } from '../parts/form-screen';
import { useStaffNavigation } from '../routes';
import { ColourField } from './colour-field';
import { LogoField } from './logo-field';

function ProviderForm({ portal }: { portal: Portal }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useStaffNavigation();
  const [edit] = adminApi.useEditPortalMutation();
  const form = useForm({
    defaults: {
      providerName: portal.providerName ?? '',
      publicUrl: portal.publicUrl ?? '',
      colour: portal.colour ?? '',
    },
    toInput: values => ({ ...values, colour: values.colour.trim() || null }),
    schema: portalEditRequest,
    async onSubmit(input) {
      await edit(input).unwrap();
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('provider.title')} form={form} submitLabel={t('common:action.save')}>
      <Field label={t('field.providerName')} {...form.field('providerName')} />
      <Field
        label={t('field.publicUrl')}
        hint={t('provider.addressHint')}
        inputMode="url"
        autoCapitalize="none"
        {...form.field('publicUrl')}
      />
      <ColourField {...form.field('colour')} />
      <LogoField chosen={Boolean(portal.logo)} />
    </FormScreen>
  );
}

function ProviderScreen(): ReactNode {
  const { t } = useTranslation('staff');
  const read = useRead(portalApi.endpoints.portal, undefined);
  return (
    <PageOnceLoaded title={t('provider.title')} read={read}>
      {portal => <ProviderForm portal={portal} />}
    </PageOnceLoaded>
  );
}

export default forOwners(ProviderScreen);
