import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GiftAnimation } from '../../../components/gifts/GiftAnimation';
import { GiftIcon } from '../../../components/gifts/GiftIcon';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { Icon } from '../../../components/ui/Icon';
import { getErrorMessage } from '../../../services/api/errorMessage';
import { useApiMutation } from '../../../services/api/mutations';
import { useUpload } from '../../../services/api/useUpload';
import type { LocalFile } from '../../../services/native/files';
import { darkColors } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { useIsOnline } from '../../../utils/useIsOnline';
import type { GiftFormValues } from './giftFormRules';

interface GiftAssetFieldProps {
  control: Control<GiftFormValues>;
  name: 'animation' | 'icon';
  /** Resolves to null when the admin picks nothing. */
  pickFile: () => Promise<LocalFile | null>;
}

const UPLOAD_PATHS = { animation: '/admin/gift-animations', icon: '/admin/gift-icons' } as const;
const PREVIEW_SIZE = 150;

/** Uploads a file as soon as it is picked, and previews it on the dark background on which members see it. */
export function GiftAssetField({ control, name, pickFile }: GiftAssetFieldProps): ReactElement {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { uploadFile, progress } = useUpload();
  const { field, fieldState } = useController({ control, name });
  const upload = useApiMutation({
    mutationFn: async () => {
      const file = await pickFile();
      if (file) {
        field.onChange(await uploadFile('post', UPLOAD_PATHS[name], { file }));
      }
    },
  });
  const { url } = field.value;

  return (
    <Field
      label={t(`admin.form.${name}.label`)}
      hint={t(`admin.form.${name}.hint`)}
      error={upload.error ? getErrorMessage(upload.error, 'wallet') : fieldState.error?.message}
      style={styles.field}
    >
      <View style={styles.preview}>
        {!url && (
          <Icon
            name={name === 'icon' ? 'image-plus-outline' : 'motion-play-outline'}
            size={40}
            color="onHeroSecondary"
          />
        )}
        {!!url && name === 'icon' && <GiftIcon gift={{ iconUrl: url }} size={PREVIEW_SIZE * 0.75} />}
        {!!url && name === 'animation' && <GiftAnimation key={url} url={url} size={PREVIEW_SIZE} isLooping />}
      </View>
      <Button
        label={t(`admin.form.${name}.${url ? 'replace' : 'pick'}`)}
        variant="soft"
        size="small"
        isLoading={progress !== null}
        isDisabled={!isOnline}
        onPress={upload.mutate}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  field: { flex: 1 },
  preview: {
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: darkColors.surface,
    overflow: 'hidden',
  },
}));
