import Headset from 'lucide-react-native/icons/headset';
import User from 'lucide-react-native/icons/user';

import { IconTile, InitialAvatar } from '../../components/Icon';

const APPEARANCE_BY_ROLE = {
  adviser: { icon: Headset, hue: 'teal' },
  client: { icon: User, hue: 'accent' },
};

/** The initial of an adviser or a client, or an icon when they have no name. */
export function ParticipantAvatar({ participantRole, name, size }) {
  const { icon, hue } = APPEARANCE_BY_ROLE[participantRole];
  if (!name) return <IconTile icon={icon} hue={hue} size={size} isRound />;
  return <InitialAvatar name={name} hue={hue} size={size} />;
}
