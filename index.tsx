import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { App } from '@/App';

const adapters = createDeviceAdapters();

registerRootComponent(() => <App adapters={adapters} />);
