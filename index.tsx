import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/bootstrap/App';
import { createDeviceServices } from '@/bootstrap/createDeviceServices';

const services = createDeviceServices();

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
