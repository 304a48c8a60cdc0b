import 'react-native-gesture-handler';
import { registerRootComponent } from 'expo';
import { PhoneApp } from './src/phone-app';

registerRootComponent(PhoneApp);
