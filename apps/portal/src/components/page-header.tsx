import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space } from '../theme/theme';
import { Initials } from './initials';
import { ProviderMark } from './provider-mark';
import { TabsContext } from './shell';
import { Touchable } from './touchable';

/** A tab's first page has the account button; the pages above it have `back` instead. */
export function PageHeader({ back }: { back: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabs = useContext(TabsContext);
  return (
    <View role="banner" style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[styles.side, !back && styles.unused]}>{back}</View>
      <ProviderMark />
      <View style={styles.side}>
        {tabs && !back && (
          <Touchable
            aria-label={t('account', { name: tabs.accountName })}
            onPress={tabs.openAccount}
            style={styles.account}
          >
            <Initials name={tabs.accountName} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: space.gutter - 2,
    borderBottomWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  side: { justifyContent: 'center', width: size.touch, height: 55 },
  unused: { flexShrink: 20 },
  account: { padding: 2, borderRadius: size.touch },
}));
