import './src/platform/phone/webStandards';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { eraseLeftovers, phoneDevice } from './src/platform/phone/device';
import { App } from './src/screens/App';

const device = phoneDevice();
void eraseLeftovers();

AppRegistry.registerComponent(name, () => () => createElement(App, { device }));
