import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button, ButtonRow } from '../../../components/button';
import { useKeyLabel } from './use-keys-setting';

interface DecisionBarProps {
  /** Says who decided first. It leaves only the way to the next transfer. */
  overtaken: string | undefined;
  failure: string | undefined;
  disabled: boolean;
  busy: boolean;
  /** Given while the photo has yet to be scrolled into view, which holds Approve back. */
  onShowPhoto: (() => void) | undefined;
  onApprove: () => void;
  onReject: () => void;
  onNext: () => void;
}

export function DecisionBar(props: DecisionBarProps): ReactNode {
  const { overtaken, failure, disabled, busy, onShowPhoto, onApprove, onReject, onNext } = props;
  const { t } = useTranslation('staff');
  const withKey = useKeyLabel();
  if (overtaken) {
    return (
      <>
        <Banner tone="warning" icon="users" message={overtaken} />
        <Button label={t('review.next')} onPress={onNext} />
      </>
    );
  }
  return (
    <>
      <Banner tone="bad" message={failure} />
      {onShowPhoto && (
        <Button
          compact
          variant="secondary"
          icon="arrow-down"
          label={t('photo.seeFirst')}
          onPress={onShowPhoto}
        />
      )}
      <ButtonRow
        buttons={[
          {
            label: withKey(t('review.reject'), 'R'),
            variant: 'danger',
            disabled: disabled || busy,
            onPress: onReject,
          },
          {
            label: withKey(t('review.approve'), 'A'),
            disabled: disabled || Boolean(onShowPhoto),
            busy,
            onPress: onApprove,
          },
        ]}
      />
    </>
  );
}
