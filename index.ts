import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/root';
import { createDeviceServices } from '@/services/device';

registerRootComponent(createAppRoot(createDeviceServices));
