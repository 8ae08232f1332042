import { createChat, type Chat } from '../../../components/chat/chatStore';

/** The chat of the room in `useRoomStore`. */
export const roomChat: Chat = createChat();
