import {useServices} from '../hooks/use_store';
import {usePhotoPicker} from './use_photo_picker';

/** Offers the library and the camera on a tap of `children`. */
export default function PhotoSourceMenu({draft, label, children}) {
  const {Menu} = useServices();
  const addPhotos = usePhotoPicker(draft);
  const items = [
    {
      title: 'Choose photos',
      symbol: 'photo.on.rectangle',
      onPress: () => addPhotos('library'),
    },
    {
      title: 'Take a photo',
      symbol: 'camera',
      onPress: () => addPhotos('camera'),
    },
  ];
  return (
    <Menu label={label} sections={[items]}>
      {children}
    </Menu>
  );
}
