const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns other URIs, such as Android's `content://`, unchanged: react-native-fs reads them directly. */
export function toFilePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

/** Returns the extension with its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /\.[a-z0-9]+$/i.exec(fileName)?.[0] ?? '';
}
