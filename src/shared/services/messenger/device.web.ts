import { chatLinkOf, type Messenger } from '.';

export const messenger: Messenger = {
  hasWhatsApp: async () => null,
  openChat: async (phone, text) => window.open(chatLinkOf(phone, text), '_blank', 'noreferrer'),
  share: async (text) => navigator.clipboard.writeText(text),
};
