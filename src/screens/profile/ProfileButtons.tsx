import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FollowButton } from '../../components/member/FollowButton';
import { Button } from '../../components/ui/Button';
import { useCurrentUser } from '../../services/session/currentUser';
import { createStyles } from '../../theme/createStyles';
import type { Profile } from './queries';

export function ProfileButtons({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();
  const isSelf = useCurrentUser().id === profile.member.id;
  const nodeId = profile.treePath.at(-1)?.id;
  const hasTreeButton = isSelf || (profile.showInTree && nodeId !== undefined);
  return (
    <View style={styles.row}>
      <FollowButton
        member={profile.member}
        isFollowing={profile.isFollowing}
        size="medium"
        style={styles.button}
      />
      {isSelf && (
        <Button
          icon="pencil-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.button}
        />
      )}
      {hasTreeButton && (
        <Button
          variant="outlined"
          icon="family-tree"
          label={t(nodeId ? 'showInTree' : 'findFamily')}
          onPress={() => navigation.navigate('Tree', { nodeId })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
