import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from './app/App';
import {createPhoneServices} from './app/services/createPhoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, {services}));
