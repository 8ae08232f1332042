import { useCallback, type ComponentRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export type MeasurableView = ComponentRef<typeof View>;

const targets = new Map<MeasurableView, string>();

/** Returns the most recently mounted target of a member. */
export function findGiftTarget(userId: string): MeasurableView | undefined {
  return [...targets].reverse().find(([, targetUserId]) => targetUserId === userId)?.[0];
}

/** Marks the avatar to which a member's basic gifts fly. */
export function GiftTarget({ userId, ...viewProps }: ViewProps & { userId: string }): ReactElement {
  const registerTarget = useCallback(
    (view: MeasurableView) => {
      targets.set(view, userId);
      return () => {
        targets.delete(view);
      };
    },
    [userId],
  );
  return <View ref={registerTarget} collapsable={false} {...viewProps} />;
}
