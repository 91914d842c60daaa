import { registerRootComponent } from 'expo';

import { environment } from './environment';
import { createDevRoot } from './panel';

registerRootComponent(createDevRoot(environment));
