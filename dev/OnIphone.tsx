import type { ReactNode } from 'react';
import { Dogged } from '@/Dogged';
import { createIphoneServices } from '@/iphone-services';
import { SystemDateField } from '@/services/date-field/picker-adapter';
import { createFakeBilling } from './fake-billing';

const real = createIphoneServices();
const billing = createFakeBilling(real.clock);
// The fake forgets a purchase on every reload, so it starts out subscribed.
billing.switchTo('active');
const services = { ...real, billing };

/** The development build: everything real except the store. */
export function OnIphone(): ReactNode {
  return <Dogged services={services} dateField={SystemDateField} />;
}
