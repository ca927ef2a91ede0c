import FolderForm from '../folders/folder_form';
import Sheet from './sheet';

/** Edits `folder`, or creates one without it. */
export default function FolderSheet({folder, close}) {
  return (
    <Sheet title={folder ? 'Edit folder' : 'New folder'}>
      <FolderForm folder={folder} onSaved={close} />
    </Sheet>
  );
}
