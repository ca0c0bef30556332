import { registerRootComponent } from 'expo';

import { PreviewRoot } from './Preview/PreviewRoot';

registerRootComponent(PreviewRoot);
