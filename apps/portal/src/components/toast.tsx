import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnounce } from '../platform/announce';
import type { Tone } from '../theme/palette';
import { makeStyles, radius, space } from '../theme/theme';
import { Banner } from './banner';

/** A short confirmation. A failure that needs action belongs in a Banner, which stays. */
export function showToast(message: string, tone: Tone = 'good'): void {
  Toast.show({ type: 'banner', text1: message, props: { tone } });
}

function Raised({ message, tone }: { message?: string; tone?: Tone }): ReactNode {
  // The banner announces a failure itself.
  useAnnounce(tone !== 'bad' && message);
  return (
    <View style={useStyles().toast}>
      <Banner message={message} tone={tone} />
    </View>
  );
}

const config: ToastConfig = {
  banner: ({ text1, props, isVisible }) =>
    isVisible && <Raised message={text1} tone={props.tone} />,
};

export function ToastHost(): ReactNode {
  return <Toast type="banner" config={config} topOffset={useSafeAreaInsets().top + space.s} />;
}

const useStyles = makeStyles(colours => ({
  toast: {
    width: '90%',
    maxWidth: 420,
    borderRadius: radius.control,
    boxShadow: `0 2px 16px ${colours.scrim}`,
  },
}));
