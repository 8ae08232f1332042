import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../../services/api/errorMessage';
import { useApiMutation } from '../../../services/api/mutations';
import { useUpload } from '../../../services/api/useUpload';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { NEWS_LIMITS, type NewsValues } from './newsSchema';

export interface ImageAttachments {
  images: NewsValues['images'];
  isUploading: boolean;
  /** The fraction sent of the image that is uploading. */
  progress: number;
  isPermissionDenied: boolean;
  error: string | undefined;
  addImages: () => void;
  removeImage: (imageId: string) => void;
}

/** Uploads each image as it is picked, so that the form and its draft hold only ids. */
export function useImageAttachments(form: UseFormReturn<NewsValues>): ImageAttachments {
  const { mediaPicker, permissions } = useAdapters();
  const { uploadFile, progress } = useUpload();
  const { field } = useController({ control: form.control, name: 'images' });
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const upload = useApiMutation({
    mutationFn: async () => {
      const isDenied = (await permissions.requestPermission('photos')) === 'denied';
      setIsPermissionDenied(isDenied);
      const files = isDenied ? [] : await mediaPicker.pickImages(NEWS_LIMITS.imageCount - field.value.length);
      for (const file of files) {
        const media = await uploadFile('post', '/media', { file, fields: { kind: 'image' } });
        field.onChange([...form.getValues('images'), { id: media.id, thumbUrl: media.thumbUrl ?? file.uri }]);
      }
    },
  });

  return {
    images: field.value,
    isUploading: upload.isPending,
    progress: progress ?? 0,
    isPermissionDenied,
    error: upload.error ? getErrorMessage(upload.error) : undefined,
    addImages: () => upload.mutate(),
    removeImage: (imageId) => field.onChange(field.value.filter((image) => image.id !== imageId)),
  };
}
