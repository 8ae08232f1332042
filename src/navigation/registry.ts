import * as featureRoutes from './featureRoutes';
import type { FeatureRoutes, ScreenDefinition, ScreenName, Target } from './types';

const features: FeatureRoutes[] = Object.values(featureRoutes);

export const SCREENS = features.flatMap(({ screens }) => Object.entries(screens)) as [
  ScreenName,
  ScreenDefinition<ScreenName>,
][];

export const OVERLAYS = features.flatMap(({ overlays = [] }) => overlays);

export const MORE_TILES = features
  .flatMap(({ moreTiles = [] }) => moreTiles)
  .sort((first, second) => first.order - second.order);

export const MORE_CARDS = features.flatMap(({ moreCards = [] }) => moreCards);

export const TARGET_PATH_BUILDERS = new Map<string, (target: Target) => string>(
  features.flatMap(({ targets = {} }) => Object.entries(targets)),
);

export function canOpenTarget(targetType: string): boolean {
  return TARGET_PATH_BUILDERS.has(targetType);
}
