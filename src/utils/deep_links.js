export const LINK_PREFIX = 'jotfold://';

export function getFolderLink(folderId) {
  return `${LINK_PREFIX}folder/${folderId}`;
}

export function getNoteLink(noteId) {
  return `${LINK_PREFIX}note/${noteId}`;
}

export function getNewNoteLink(folderId) {
  return `${LINK_PREFIX}new?folder=${folderId}`;
}
