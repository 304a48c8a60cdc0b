import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { copyText } from '../platform/clipboard';
import { IconButton } from './button';
import { showToast } from './toast';

/** Made to follow the value of a DetailRow, whose height its touch target does not add to. */
export function CopyButton({ label, value }: { label: string; value: string }): ReactNode {
  const { t } = useTranslation();
  const copy = async (): Promise<void> =>
    (await copyText(value)) ? showToast(t('copied')) : showToast(t('copyFailed'), 'bad');
  return (
    <View style={styles.tucked}>
      <IconButton icon="copy" label={t('action.copy', { label })} onPress={copy} />
    </View>
  );
}

const styles = StyleSheet.create({ tucked: { marginVertical: -6, marginRight: -12 } });
