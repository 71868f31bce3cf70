import MessageCircle from 'lucide-react-native/icons/message-circle';

import { AdviserChatScreen } from './AdviserChatScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { MessagesScreen } from './MessagesScreen';
import { useUnreadCount } from './use-threads';

export { AdviserRow } from './AdviserRow';
export { RemovableAttachmentRow } from './AttachmentRow';
export { OrderStatusBadge } from './OrderStatusBadge';
export { ServiceTile } from './ServiceTile';
export { ThreadChat } from './ThreadChat';
export { ThreadRow } from './ThreadRow';
export { useAttachmentPicker } from './use-attachment-picker';
export { useOutbox } from './use-outbox';
export {
  useClientFilter,
  useOrderEventText,
  useParticipantRole,
  usePartyName,
  useThread,
} from './use-threads';

export const advisersFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Messages',
      component: MessagesScreen,
      titleKey: 'advisers.messages.title',
      icon: MessageCircle,
      needsConnection: true,
      tab: { order: 4, useBadgeCount: useUnreadCount },
    },
    {
      name: 'AdviserChat',
      component: AdviserChatScreen,
      titleKey: 'advisers.dedicatedAdviser',
      needsConnection: true,
    },
  ],
};
