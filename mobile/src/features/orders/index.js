import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';

import { CatalogueScreen } from './CatalogueScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { OrderChatScreen } from './OrderChatScreen';
import { OrderFormScreen } from './OrderFormScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ServiceScreen } from './ServiceScreen';

export const ordersFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Services',
      component: CatalogueScreen,
      titleKey: 'orders.catalogue.title',
      descriptionKey: 'orders.catalogue.description',
      section: 'enterprise',
      order: 15,
      icon: ConciergeBell,
      hue: 'accent',
      isPaid: true,
    },
    {
      name: 'Orders',
      component: OrdersScreen,
      titleKey: 'orders.list.title',
      descriptionKey: 'orders.list.description',
      section: 'me',
      order: 30,
      icon: ClipboardList,
      hue: 'info',
    },
    { name: 'Service', component: ServiceScreen, titleKey: 'orders.service.title' },
    { name: 'OrderForm', component: OrderFormScreen, titleKey: 'orders.form.title' },
    { name: 'Order', component: OrderScreen, titleKey: 'orders.order.title' },
    { name: 'OrderChat', component: OrderChatScreen, titleKey: 'orders.chat.title' },
  ].map((route) => ({ ...route, needsConnection: true })),
};
