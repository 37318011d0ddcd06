import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { browserDevice } from './src/platform/browser/device';
import { stayOnDrop } from './src/platform/browser/photos';
import { App } from './src/screens/App';

stayOnDrop();
createRoot(document.getElementById('root') as HTMLElement).render(
  createElement(App, { device: browserDevice }),
);
