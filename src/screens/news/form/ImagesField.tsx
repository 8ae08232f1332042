import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../../components/ui/Field';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { PermissionGuidance } from '../../../components/ui/PermissionGuidance';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { RemoteImage } from '../../../components/ui/RemoteImage';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { useIsOnline } from '../../../utils/useIsOnline';
import { NEWS_LIMITS } from './newsSchema';
import type { ImageAttachments } from './useImageAttachments';

export function ImagesField({ attachments }: { attachments: ImageAttachments }): ReactElement {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { images, isUploading, progress, isPermissionDenied, error, addImages, removeImage } = attachments;
  const canAdd = isOnline && !isUploading;
  return (
    <Field
      label={t('form.images')}
      isOptional
      error={error}
      counter={`${images.length}/${NEWS_LIMITS.imageCount}`}
    >
      <View style={styles.grid}>
        {images.map((image, index) => (
          <View key={image.id}>
            <RemoteImage url={image.thumbUrl} style={[styles.tile, styles.image]} />
            <IconButton
              icon="close"
              variant="scrim"
              size={28}
              label={t('form.removeImage', { position: index + 1 })}
              onPress={() => removeImage(image.id)}
              style={styles.remove}
            />
          </View>
        ))}
        {images.length < NEWS_LIMITS.imageCount && (
          <Touchable
            aria-label={t('form.addImages')}
            disabled={!canAdd}
            onPress={addImages}
            style={[styles.tile, styles.add]}
          >
            <Icon name="image-plus-outline" color={canAdd ? 'action' : 'textTertiary'} />
            <Text
              variant="micro"
              align="center"
              color={canAdd ? 'action' : 'textTertiary'}
              maxFontSizeMultiplier={1.3}
            >
              {t('form.addImages')}
            </Text>
          </Touchable>
        )}
      </View>
      {isUploading && <ProgressBar progress={progress} label={t('form.uploading')} />}
      {isPermissionDenied && (
        <PermissionGuidance
          isInline
          icon="image-off-outline"
          title={t('form.photosDeniedTitle')}
          message={t('form.photosDeniedMessage')}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: 82, height: 82, borderRadius: radii.input },
  image: { backgroundColor: colors.skeleton },
  remove: { position: 'absolute', top: spacing.xs, end: spacing.xs },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
