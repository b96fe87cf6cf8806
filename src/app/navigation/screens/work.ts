import {EarningsScreen} from '@/features/earnings/ui/EarningsScreen';
import {JobScreen} from '@/features/job/ui/JobScreen';
import {ScheduleScreen} from '@/features/schedule/ui/ScheduleScreen';
import {ProviderHomeScreen} from '@/features/shift/ui/ProviderHomeScreen';
import type {ScreenTable} from './table';

export const workScreens: ScreenTable = {
  homes: {
    driver: {component: ProviderHomeScreen, title: 'Chowk Driver'},
    delivery: {component: ProviderHomeScreen, title: 'Chowk Delivery'},
  },
  drawer: {
    Schedule: {component: ScheduleScreen, title: 'Schedule'},
    Earnings: {component: EarningsScreen, title: 'Earnings'},
  },
  stack: {Job: {component: JobScreen, title: 'Your job'}},
};
