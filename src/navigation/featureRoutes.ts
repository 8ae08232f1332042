// Every export of this file is one feature's FeatureRoutes.
export { adminRoutes } from '../screens/admin/routes';
export { arcadeRoutes } from '../screens/arcade/routes';
export { forumRoutes } from '../screens/forum/routes';
export { legalRoutes } from '../screens/legal/routes';
export { gamesRoutes } from '../screens/games/routes';
export { newsRoutes } from '../screens/news/routes';
export { occasionRoutes } from '../screens/occasions/routes';
export { profileRoutes } from '../screens/profile/routes';
export { reelsRoutes } from '../screens/reels/routes';
export { searchRoutes } from '../screens/search/routes';
export { treeRoutes } from '../screens/tree/routes';
export { roomRoutes } from '../screens/rooms/routes';
export { moderationRoutes } from '../screens/moderation/routes';
export { notificationRoutes } from '../screens/notifications/routes';
export { settingsRoutes } from '../screens/settings/routes';
export { walletRoutes } from '../screens/wallet/routes';
export { liveRoutes } from '../screens/live/routes';
