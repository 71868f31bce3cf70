import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Boxes from 'lucide-react-native/icons/boxes';
import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileSearch from 'lucide-react-native/icons/file-search';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';

import { IconTile } from '../../components/Icon';

const TILES_BY_ICON_NAME = {
  shield: { icon: ShieldCheck, hue: 'accent' },
  banknote: { icon: Banknote, hue: 'accent' },
  undo: { icon: Undo2, hue: 'accent' },
  coins: { icon: HandCoins, hue: 'pink' },
  house: { icon: House, hue: 'pink' },
  users: { icon: Users, hue: 'info' },
  clock: { icon: Clock, hue: 'info' },
  boxes: { icon: Boxes, hue: 'info' },
  interview: { icon: MessagesSquare, hue: 'info' },
  building: { icon: Building, hue: 'warning' },
  edit: { icon: FilePen, hue: 'warning' },
  receipt: { icon: ReceiptText, hue: 'warning' },
  badge: { icon: BadgeCheck, hue: 'warning' },
  scale: { icon: Scale, hue: 'teal' },
  search: { icon: FileSearch, hue: 'teal' },
};

// The catalogue can be newer than the installed app.
const DEFAULT_TILE = { icon: ClipboardList, hue: 'accent' };

/** The tile of a service. `iconName` is one of SERVICE_ICONS. */
export function ServiceTile({ iconName }) {
  return <IconTile {...(TILES_BY_ICON_NAME[iconName] ?? DEFAULT_TILE)} />;
}
