import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { lockPhoneOrientation } from '@/adapters/orientation';
import { App } from '@/App';

const adapters = createDeviceAdapters();
lockPhoneOrientation().catch(adapters.crashReporter.reportError);

registerRootComponent(() => <App adapters={adapters} />);
