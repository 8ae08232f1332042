// Every export of this file is one feature's FeatureRoutes.
export { adminRoutes } from '../screens/admin/routes';
export { legalRoutes } from '../screens/legal/routes';
export { newsRoutes } from '../screens/news/routes';
export { occasionRoutes } from '../screens/occasions/routes';
