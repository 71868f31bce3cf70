import DoorOpen from 'lucide-react-native/icons/door-open';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Gavel from 'lucide-react-native/icons/gavel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';

/** The `icon` and `hue` of a template's rows, by template id. */
export const TEMPLATE_ICONS = {
  resignation_letter: { icon: DoorOpen, hue: 'pink' },
  wage_claim: { icon: HandCoins, hue: 'warning' },
  arbitration_application: { icon: Gavel, hue: 'info' },
  employment_contract: { icon: FilePenLine, hue: 'accent' },
  sales_agreement: { icon: Handshake, hue: 'teal' },
};
