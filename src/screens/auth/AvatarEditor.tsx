import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { Avatar } from '../../components/ui/Avatar';
import { IconButton } from '../../components/ui/IconButton';
import { IconDisc } from '../../components/ui/IconDisc';
import { PermissionGuidance } from '../../components/ui/PermissionGuidance';
import { Text } from '../../components/ui/Text';
import { useApi } from '../../services/api/ApiProvider';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useApiMutation } from '../../services/api/mutations';
import type { LocalFile } from '../../services/native/files';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useCurrentUser, useSetCurrentUser } from '../../services/session/currentUser';
import { createStyles } from '../../theme/createStyles';
import { useIsOnline } from '../../utils/useIsOnline';

const AVATAR_SIZE = 112;

/** Saves a picked photo at once. Without a photo it shows the initials of `displayName`. */
export function AvatarEditor({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const api = useApi();
  const { mediaPicker, permissions } = useAdapters();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const saveAvatar = useApiMutation({
    mutationFn: (file: LocalFile | null) =>
      file ? api.upload('put', '/me/avatar', { file }) : api.request('delete', '/me/avatar'),
    onSuccess: useSetCurrentUser(),
  });
  const pickPhoto = useApiMutation({
    mutationFn: async () =>
      (await permissions.requestPermission('photos')) === 'granted' ? mediaPicker.pickImages(1) : 'denied',
    onSuccess: (images) => images !== 'denied' && images[0] && saveAvatar.mutate(images[0]),
  });
  const error = pickPhoto.error ?? saveAvatar.error;

  return (
    <View style={styles.editor}>
      <View style={styles.avatar}>
        {user.avatarUrl === null && displayName.trim() === '' ? (
          <IconDisc icon="account-outline" size={AVATAR_SIZE} />
        ) : (
          <Avatar member={{ ...user, displayName }} size={AVATAR_SIZE} />
        )}
        <IconButton
          icon="camera-outline"
          variant="primary"
          label={t(user.avatarUrl ? 'avatar.change' : 'avatar.add')}
          onPress={user.avatarUrl ? () => setIsMenuVisible(true) : pickPhoto.mutate}
          isLoading={saveAvatar.isPending}
          isDisabled={!isOnline}
          style={styles.button}
        />
      </View>
      {error && (
        <Text role="alert" variant="caption" weight="medium" color="error" align="center">
          {getErrorMessage(error)}
        </Text>
      )}
      {pickPhoto.data === 'denied' && (
        <PermissionGuidance
          isInline
          icon="image-off-outline"
          title={t('avatar.permissionTitle')}
          message={t('avatar.permissionMessage')}
        />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          { icon: 'image-outline', label: t('avatar.choose'), onPress: pickPhoto.mutate },
          {
            icon: 'trash-can-outline',
            label: t('avatar.remove'),
            isDestructive: true,
            onPress: () => saveAvatar.mutate(null),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  editor: { gap: spacing.md },
  avatar: { alignSelf: 'center' },
  button: { position: 'absolute', bottom: -4, end: -8, borderWidth: 3, borderColor: colors.canvas },
}));
