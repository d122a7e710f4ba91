import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from '@/services/deviceServices';
import { App } from './App';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
