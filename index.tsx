import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { createRootComponent } from '@/App';

registerRootComponent(createRootComponent(createDeviceAdapters()));
