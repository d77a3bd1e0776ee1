import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SystemDateField } from '@/services/date-field/picker-adapter';
import { Dogged } from './Dogged';
import { createIphoneServices } from './iphone-services';

const services = createIphoneServices();

registerRootComponent(() => createElement(Dogged, { services, dateField: SystemDateField }));
