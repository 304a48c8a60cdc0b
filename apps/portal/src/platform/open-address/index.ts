import { Linking } from 'react-native';
import type { OpenAddress } from './types';

// A tablet with no dialler does nothing.
export const openAddress: OpenAddress = url => void Linking.openURL(url).catch(() => undefined);
