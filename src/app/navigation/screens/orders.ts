import {ChatScreen} from '@/features/chat/ui/ChatScreen';
import {OrdersScreen} from '@/features/order-history/ui/OrdersScreen';
import {RatingScreen} from '@/features/rating/ui/RatingScreen';
import {ReceiptScreen} from '@/features/receipt/ui/ReceiptScreen';
import {ReportScreen} from '@/features/report/ui/ReportScreen';
import {OrderScreen} from '@/features/tracking/ui/OrderScreen';
import type {ScreenTable} from './table';

export const orderScreens: ScreenTable = {
  drawer: {Orders: {component: OrdersScreen, title: 'Orders'}},
  stack: {
    Order: {component: OrderScreen, title: 'Your order'},
    Receipt: {component: ReceiptScreen, title: 'Receipt'},
    Rating: {component: RatingScreen, title: 'Rating'},
    Chat: {component: ChatScreen, title: 'Chat'},
    Report: {component: ReportScreen, title: 'Report a problem'},
  },
};
