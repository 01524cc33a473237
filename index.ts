import { registerRootComponent } from 'expo';

import { App } from '@/shell/App';
import '@/shell/backgroundTasks';

registerRootComponent(App);
