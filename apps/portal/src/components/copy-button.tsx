import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { copyText } from '../platform/clipboard';
import { IconButton } from './button';
import { showToast } from './toast';

/** Made to follow the value of a DetailRow, whose height its touch target does not add to. */
export function CopyButton({ label, value }: { label: string; value: string }): ReactNode {
  const { t } = useTranslation();
  // On a phone a dialog covers the toast, so the button confirms the copy as well.
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), 2000);
    return () => clearTimeout(timer);
  }, [copied]);

  async function copy(): Promise<void> {
    const done = await copyText(value);
    setCopied(done);
    showToast(t(done ? 'copied' : 'copyFailed'), done ? 'good' : 'bad');
  }

  return (
    <View style={styles.tucked}>
      <IconButton
        icon={copied ? 'check' : 'copy'}
        label={t('action.copy', { label })}
        onPress={copy}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tucked: { marginVertical: -6, marginRight: -12 } });
