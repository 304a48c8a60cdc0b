import 'react-native-gesture-handler';
import { registerRootComponent } from 'expo';
import { PhoneApp } from './src/phone-app';
// Android can deliver a tapped notice before any screen exists.
import './src/platform/push';

registerRootComponent(PhoneApp);
