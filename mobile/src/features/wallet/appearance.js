import Bus from 'lucide-react-native/icons/bus';
import Cake from 'lucide-react-native/icons/cake';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gift from 'lucide-react-native/icons/gift';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Soup from 'lucide-react-native/icons/soup';
import Store from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_ICONS = {
  in_store: { icon: ScanLine, hue: 'accent' },
  food_delivery: { icon: Utensils, hue: 'warning' },
  rides: { icon: CarTaxiFront, hue: 'info' },
  shopping: { icon: ShoppingBag, hue: 'pink' },
  cinema: { icon: Clapperboard, hue: 'accent' },
  local_services: { icon: Store, hue: 'teal' },
};

export const OCCASION_ICONS = {
  festival: { icon: Gift, hue: 'pink' },
  birthday: { icon: Cake, hue: 'accent' },
  meal: { icon: Soup, hue: 'warning' },
  transport: { icon: Bus, hue: 'info' },
  recognition: { icon: Trophy, hue: 'warning' },
  care: { icon: HeartHandshake, hue: 'teal' },
  other: { icon: PartyPopper, hue: 'accent' },
};

/** Returns the name of a grant, a batch or a benefit's WalletTxn: its note, or else its occasion. */
export function getGrantTitle(t, { occasion, note }) {
  return note || t(`wallet.occasions.${occasion}`);
}

/** Returns the `{ icon, hue, title }` of a WalletTxn. */
export function describeTransaction(t, transaction) {
  const { kind, group, category, merchant } = transaction;
  const name =
    group === 'benefit'
      ? getGrantTitle(t, transaction)
      : (merchant ?? t(`wallet.categories.${category}`));
  switch (kind) {
    case 'grant':
      return { ...OCCASION_ICONS[transaction.occasion], title: name };
    case 'grant_refund':
      return { icon: Undo2, hue: 'neutral', title: t('wallet.activity.grantRefund', { name }) };
    case 'merchant_refund':
      return { icon: Undo2, hue: 'success', title: t('wallet.activity.merchantRefund', { name }) };
    default:
      return { ...CATEGORY_ICONS[category], title: name };
  }
}
