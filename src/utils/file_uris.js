const FILE_SCHEME = 'file://';

export function getUriFromPath(absolutePath) {
  return FILE_SCHEME + encodeURI(absolutePath);
}

export function getPathFromUri(fileUri) {
  return decodeURI(fileUri.slice(FILE_SCHEME.length));
}
