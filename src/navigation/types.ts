import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IconName } from '../components/ui/Icon';
import type { Schemas } from '../services/api/types';
import type { TintName } from '../theme/colors';

export type TabParamList = {
  Home: undefined;
  Live: undefined;
  Rooms: undefined;
  Reels: undefined;
  More: undefined;
};

/** The params of each stack screen. A feature's routes file adds its own by declaration merging. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LinkUnavailable: undefined;
}

export type ScreenName = keyof ScreenParams;
export type StackParamList = { [Name in ScreenName]: ScreenParams[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}

/** What a notification, a search result or a report points at. */
export interface Target {
  targetType: string;
  targetId: string;
  /** The part of the target to show, such as a reply. */
  itemId?: string;
  /** The notification that led here, which opening the target marks as read. */
  notificationId?: string;
}

export interface ScreenDefinition<Name extends ScreenName> {
  /** Called on first use. Metro inlines imports, so the screen's module loads only then. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** The link path that opens the screen, such as `news/:newsId`. Query parameters become params too. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export interface MoreTile {
  /** Tiles are sorted by this: news 10, occasions 20, tree 30, forum 40, games 50, wallet 60. */
  order: number;
  icon: IconName;
  tint: TintName;
  getLabel: () => string;
  /** The link path of the screen that the tile opens. */
  path: string;
}

export interface FeatureRoutes {
  screens: { [Name in ScreenName]?: ScreenDefinition<Name> };
  /** Returns the link path of each target type that the feature owns. */
  targets?: { [Type in Schemas['TargetType']]?: (target: Target) => string };
  /** Mounted above every screen for an active member's whole session. One may render nothing. */
  overlays?: ComponentType[];
  moreTiles?: MoreTile[];
  /** Shown on the More tab, between its tiles and its menu. */
  moreCards?: ComponentType[];
}
