import arApi from './ar/api';
import arArcade from './ar/arcade';
import arAuth from './ar/auth';
import arChat from './ar/chat';
import arCommon from './ar/common';
import arRooms from './ar/rooms';
import arAdmin from './ar/admin';
import arGifts from './ar/gifts';
import arWallet from './ar/wallet';
import arBaloot from './ar/baloot';
import arGames from './ar/games';
import arHand from './ar/hand';
import arForum from './ar/forum';
import arLive from './ar/live';
import arHome from './ar/home';
import arNews from './ar/news';
import arOccasions from './ar/occasions';
import arReels from './ar/reels';
import arThread from './ar/thread';
import arTicTacToe from './ar/tictactoe';
import arProfile from './ar/profile';
import arSearch from './ar/search';
import arTree from './ar/tree';
import arLegal from './ar/legal';
import arModeration from './ar/moderation';
import arNavigation from './ar/navigation';
import arNotifications from './ar/notifications';
import arSettings from './ar/settings';
import enApi from './en/api';
import enArcade from './en/arcade';
import enAuth from './en/auth';
import enChat from './en/chat';
import enCommon from './en/common';
import enRooms from './en/rooms';
import enAdmin from './en/admin';
import enGifts from './en/gifts';
import enWallet from './en/wallet';
import enBaloot from './en/baloot';
import enGames from './en/games';
import enHand from './en/hand';
import enForum from './en/forum';
import enLive from './en/live';
import enHome from './en/home';
import enNews from './en/news';
import enOccasions from './en/occasions';
import enReels from './en/reels';
import enThread from './en/thread';
import enTicTacToe from './en/tictactoe';
import enProfile from './en/profile';
import enSearch from './en/search';
import enTree from './en/tree';
import enLegal from './en/legal';
import enModeration from './en/moderation';
import enNavigation from './en/navigation';
import enNotifications from './en/notifications';
import enSettings from './en/settings';

/** Every namespace of both languages. The Arabic files define the key types. */
export const resources = {
  ar: {
    api: arApi,
    arcade: arArcade,
    auth: arAuth,
    chat: arChat,
    common: arCommon,
    rooms: arRooms,
    admin: arAdmin,
    gifts: arGifts,
    wallet: arWallet,
    baloot: arBaloot,
    games: arGames,
    hand: arHand,
    forum: arForum,
    live: arLive,
    home: arHome,
    news: arNews,
    occasions: arOccasions,
    reels: arReels,
    thread: arThread,
    tictactoe: arTicTacToe,
    profile: arProfile,
    search: arSearch,
    tree: arTree,
    legal: arLegal,
    moderation: arModeration,
    navigation: arNavigation,
    notifications: arNotifications,
    settings: arSettings,
  },
  en: {
    api: enApi,
    arcade: enArcade,
    auth: enAuth,
    chat: enChat,
    common: enCommon,
    rooms: enRooms,
    admin: enAdmin,
    gifts: enGifts,
    wallet: enWallet,
    baloot: enBaloot,
    games: enGames,
    hand: enHand,
    forum: enForum,
    live: enLive,
    home: enHome,
    news: enNews,
    occasions: enOccasions,
    reels: enReels,
    thread: enThread,
    tictactoe: enTicTacToe,
    profile: enProfile,
    search: enSearch,
    tree: enTree,
    legal: enLegal,
    moderation: enModeration,
    navigation: enNavigation,
    notifications: enNotifications,
    settings: enSettings,
  },
};
