import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from './src/AppRoot';
import { createDeviceServices } from './src/platform/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
