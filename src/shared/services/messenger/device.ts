import { canOpenURL, openURL } from 'expo-linking';
import { Share } from 'react-native';

import { chatLinkOf, type Messenger } from '.';

export const messenger: Messenger = {
  // Any browser can open the chat link, so only WhatsApp's own scheme tells whether it is there.
  hasWhatsApp: () => canOpenURL('whatsapp://send').catch(() => false),
  openChat: (phone, text) => openURL(chatLinkOf(phone, text)),
  share: (message) => Share.share({ message }),
};
