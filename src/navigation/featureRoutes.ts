// Every export of this file is one feature's FeatureRoutes.
export {};
