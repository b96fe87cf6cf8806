import {CourierScreen} from '@/features/booking/ui/CourierScreen';
import {OutstationScreen} from '@/features/booking/ui/OutstationScreen';
import {TaxiScreen} from '@/features/booking/ui/TaxiScreen';
import {CustomerHomeScreen} from '@/features/customer-home/ui/CustomerHomeScreen';
import {PaymentScreen} from '@/features/payment/ui/PaymentScreen';
import type {ScreenTable} from './table';

export const bookingScreens: ScreenTable = {
  homes: {customer: {component: CustomerHomeScreen, title: 'Chowk'}},
  stack: {
    Courier: {component: CourierScreen, title: 'Send a parcel'},
    Taxi: {component: TaxiScreen, title: 'Book a taxi'},
    Outstation: {component: OutstationScreen, title: 'Outstation trip'},
    Payment: {component: PaymentScreen, title: 'Payment'},
  },
};
