import type { ComponentType, ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export interface KeyboardAvoidingViewProps extends ViewProps {
  /** Added to the keyboard's overlap, in dp. */
  keyboardVerticalOffset?: number;
}

export interface KeyboardAwareScrollViewProps extends ScrollViewProps {
  /** Space kept between the focused input and the keyboard, in dp. */
  bottomOffset?: number;
}

export interface KeyboardComponents {
  /** Mounted once, above every screen. */
  Provider: ComponentType<{ children: ReactNode }>;
  /** Pads its bottom by the keyboard's overlap: for composers and sheets. */
  AvoidingView: ComponentType<KeyboardAvoidingViewProps>;
  /** Scrolls the focused input into view: for forms. */
  AwareScrollView: ComponentType<KeyboardAwareScrollViewProps>;
}
