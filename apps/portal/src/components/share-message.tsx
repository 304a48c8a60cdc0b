import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from '../platform/announce';
import { shareText } from '../platform/share-text';
import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import { Text } from './text';

const CONFIRMATION_MS = 3000;

interface ShareMessageProps extends Partial<Pick<ButtonProps, 'label' | 'variant' | 'compact'>> {
  /** The whole message, ready to send. */
  text: string;
}

/** Hands staff's message to the device's share sheet, or to the clipboard where there is none. */
export function ShareMessage({ text, label, ...look }: ShareMessageProps): ReactNode {
  const { t } = useTranslation('staff');
  const [outcome, setOutcome] = useState<Awaited<ReturnType<typeof shareText>>>();
  // The button itself confirms, since a dialog would cover a toast.
  const copied = outcome === 'copied' && t('share.copied');
  useAnnounce(copied);
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setOutcome(undefined), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [copied]);
  return (
    <>
      <Button
        variant="secondary"
        {...look}
        icon={copied ? 'check' : 'share-2'}
        label={copied || (label ?? t('share.label'))}
        onPress={async () => setOutcome(await shareText(text))}
      />
      {outcome === 'failed' && (
        <>
          <Banner tone="warning" message={t('share.copyByHand')} />
          <Text selectable>{text}</Text>
        </>
      )}
    </>
  );
}
