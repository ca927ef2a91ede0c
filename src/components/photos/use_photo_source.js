import {useState} from 'react';
import {useServices} from '../hooks/use_store';

/** Returns an `Image`'s props for `photo`, and whether its file failed to load. */
export function usePhotoSource(photo) {
  const {fileStorage} = useServices();
  const [isMissing, setIsMissing] = useState(false);
  const imageProps = {
    source: {uri: fileStorage.getUri(photo.fileUri)},
    onError: () => setIsMissing(true),
    accessibilityIgnoresInvertColors: true,
  };
  return {imageProps, isMissing};
}
