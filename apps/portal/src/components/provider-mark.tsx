import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import logo from '../assets/logo.png';
import { makeStyles, space } from '../theme/theme';
import { ProviderContext } from './shell';
import { Text } from './text';

export function Logo({ size }: { size: number }): ReactNode {
  const uri = useContext(ProviderContext).logo;
  // Metro imports a picture as an asset number and Vite as an address; Image takes either.
  const source = uri ? { uri } : (logo as unknown as number);
  return (
    <Image
      aria-hidden
      source={source}
      defaultSource={source}
      style={{ width: size, height: size, borderRadius: uri ? size / 5 : 0 }}
    />
  );
}

/** Marks a sandbox, where no money is real. */
export function TestMark(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    useContext(ProviderContext).sandbox && (
      <Text variant="badge" tone="warning" style={styles.test}>
        {t('sandbox')}
      </Text>
    )
  );
}

/** The provider's logo and name. `stacked` lets a long name and the test mark take more lines. */
export function ProviderMark({ stacked }: { stacked?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, stacked && styles.stacked]}>
      <Logo size={26} />
      <Text
        variant="heading"
        tone="brand"
        numberOfLines={stacked ? 3 : 1}
        maxFontSizeMultiplier={1.4}
        style={[styles.name, stacked && styles.stackedName]}
      >
        {useContext(ProviderContext).name}
      </Text>
      <TestMark />
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  mark: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.s },
  name: { flexShrink: 1 },
  stacked: { flexWrap: 'wrap' },
  stackedName: { flexGrow: 1, flexBasis: '70%' },
  test: {
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colours.warningTint,
  },
}));
