import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createAdapters } from './platform/createAdapters';
import { registerServiceWorker } from './platform/offline/registerServiceWorker';
import { App } from './src/App';

const adapters = createAdapters();

registerServiceWorker();
registerRootComponent(() => createElement(App, { adapters }));
