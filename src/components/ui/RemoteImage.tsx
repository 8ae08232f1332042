import type { ComponentProps, ReactElement } from 'react';
import { Image } from 'react-native';
import { useFileUrl } from '../../services/api/useFileUrl';

interface RemoteImageProps extends Omit<ComponentProps<typeof Image>, 'source'> {
  /** A file URL from the API, which may be relative to the server, or a local URI. */
  url: string;
}

export function RemoteImage({ url, ...imageProps }: RemoteImageProps): ReactElement {
  const getFileUrl = useFileUrl();
  return <Image accessibilityIgnoresInvertColors {...imageProps} source={{ uri: getFileUrl(url) }} />;
}
