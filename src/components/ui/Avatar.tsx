import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { TintName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

export interface AvatarMember {
  id: string;
  displayName: string;
  avatarUrl?: string | null;
}

interface AvatarProps {
  member: AvatarMember;
  /** Usually 32, 48, 64 or 96. */
  size?: number;
  /** Overrides the tint that the member's id selects. */
  tint?: TintName;
  style?: StyleProp<ViewStyle>;
}

const AVATAR_TINTS: readonly TintName[] = ['green', 'gold', 'clay', 'blue', 'plum'];
const MIN_SIZE_FOR_TWO_INITIALS = 44;

function selectTint(memberId: string): TintName {
  const checksum = [...memberId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TINTS[checksum % AVATAR_TINTS.length] ?? 'green';
}

/** The initials lie under the photo, so they show while it loads and if it fails. */
export function Avatar({
  member,
  size = 48,
  tint = selectTint(member.id),
  style,
}: AvatarProps): ReactElement {
  const { tints } = useTheme();
  const initials = getInitials(member.displayName).slice(0, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2);
  const fontSize = Math.round(size * (initials.length > 1 ? 0.33 : 0.42));
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tints[tint].fill },
        style,
      ]}
    >
      {initials.length === 0 ? (
        <Icon name="account" size={size * 0.6} tint={tint} />
      ) : (
        <Text
          weight="bold"
          align="center"
          maxFontSizeMultiplier={1}
          style={{ color: tints[tint].text, fontSize, lineHeight: fontSize * 1.5 }}
        >
          {initials.join(' ')}
        </Text>
      )}
      {!!member.avatarUrl && <RemoteImage url={member.avatarUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
