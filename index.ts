import { registerRootComponent } from 'expo';

import { defineBackgroundTasks } from './app/background-tasks';
import { Root } from './app/root';

defineBackgroundTasks();
registerRootComponent(Root);
