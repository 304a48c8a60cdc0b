import 'react-native-gesture-handler';
import { registerRootComponent } from 'expo';
import { PhoneApp } from './src/phone-app';
// The system can deliver a tapped notice, or start a poll, before any screen exists.
import './src/background';

registerRootComponent(PhoneApp);
