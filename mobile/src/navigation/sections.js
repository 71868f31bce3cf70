import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Gift from 'lucide-react-native/icons/gift';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

/** The five tiles of Home. Each opens the hub route `hubName`, which lists the section's routes. */
export const SECTIONS = [
  { id: 'insurance', hubName: 'Calculators', icon: ShieldCheck, hue: 'accent' },
  { id: 'career', hubName: 'Career', icon: Briefcase, hue: 'info' },
  { id: 'aid', hubName: 'WorkplaceAid', icon: Scale, hue: 'teal' },
  { id: 'enterprise', hubName: 'Enterprise', icon: Building, hue: 'warning' },
  { id: 'benefits', hubName: 'Benefits', icon: Gift, hue: 'pink' },
];
