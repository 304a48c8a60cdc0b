import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Column, Row } from '../../../components/layout';
import { Logo } from '../../../components/provider-mark';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { appendPhoto, pickPhoto } from '../../../platform/photo';
import { photoStore } from '../../../platform/photo/store';
import { isApiError } from '../../../services/http';
import { logoApi } from '../../../store/logo-api';
import { space } from '../../../theme/theme';

/** The logo is saved as soon as it is chosen, apart from the form around it. */
export function LogoField({ chosen }: { chosen: boolean }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const [setLogo, setting] = logoApi.useSetLogoMutation();
  const [removeLogo, removing] = logoApi.useRemoveLogoMutation();
  const [error, setError] = useState<string>();

  function report({ error: failure }: { error?: unknown }): void {
    if (failure) return setError(isApiError(failure) ? failure.message : t('common:error.server'));
    setError(undefined);
    showToast(t('saved'));
  }

  async function choose(): Promise<void> {
    const outcome = await pickPhoto();
    if (outcome.status === 'cancelled') return;
    if (outcome.status !== 'ready') return setError(t('provider.logoUnreadable'));
    const form = new FormData();
    await appendPhoto(form, outcome.photo);
    report(await setLogo(form));
    await photoStore.discard(outcome.photo.id);
  }

  return (
    <Column gap={space.s}>
      <Text variant="label">{t('provider.logo')}</Text>
      <Row wrap gap={space.m}>
        <Logo size={64} />
        <Button
          compact
          variant="secondary"
          label={t('provider.chooseLogo')}
          busy={setting.isLoading}
          onPress={() => void choose()}
        />
        {chosen && (
          <Button
            compact
            variant="plain"
            label={t('provider.removeLogo')}
            busy={removing.isLoading}
            onPress={() => void removeLogo().then(report)}
          />
        )}
      </Row>
      <Text variant="detail" tone="quiet">
        {t('provider.logoHint')}
      </Text>
      <Banner tone="bad" message={error} />
    </Column>
  );
}
