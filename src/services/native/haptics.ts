export type HapticEffect = 'selection' | 'light' | 'medium' | 'heavy' | 'success' | 'warning' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
