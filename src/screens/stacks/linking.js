import {getStateFromPath} from '@react-navigation/native';
import {BODY_TOO_LONG_MESSAGE} from '../../stores/models/NoteDraft';
import {LINK_PREFIX} from '../../utils/deep_links';
import {
  BODY_CHARACTER_LIMIT,
  exceedsCharacterLimit,
  sanitizeText,
} from '../../utils/text';

const NOT_FOUND = {routes: [], message: 'Item not found'};

// NavigationContainer applies a linking config synchronously, but a link's back
// stack and existence come from the database. `resolveLink` applies it instead.
const LINKING_CONFIG = {
  screens: {
    Folders: '',
    Notes: 'folder/:id',
    Editor: 'note/:id',
    NewNote: 'new',
  },
};

/** Returns the `{name, params}` that `url` matches, or null if it is malformed. */
function parseLink(url) {
  if (url.slice(0, LINK_PREFIX.length).toLowerCase() !== LINK_PREFIX) {
    return null;
  }
  // Ids and route names are lower case; keyboards and other apps may not be.
  const path = url
    .slice(LINK_PREFIX.length)
    .replace(/^[^?]*/, pathname => pathname.split('#')[0].trim().toLowerCase());
  return getStateFromPath(path, LINKING_CONFIG)?.routes[0] ?? null;
}

/** Returns the first value of a query parameter, which can be repeated or bare. */
function getParameter(value) {
  return [value].flat()[0] ?? '';
}

function getNoteRoutes(folder, params) {
  const editorRoute = {name: 'Editor', params};
  return folder
    ? [{name: 'Notes', params: {folderId: folder.id}}, editorRoute]
    : [editorRoute];
}

async function findFolder({folders}, folderId) {
  await folders.list.load();
  return folders.list.getFolder(folderId.toLowerCase());
}

async function resolveNewNote(store, params = {}) {
  const body = sanitizeText(getParameter(params.text));
  if (exceedsCharacterLimit(body, BODY_CHARACTER_LIMIT)) {
    return {routes: [], message: BODY_TOO_LONG_MESSAGE};
  }
  const folderId = getParameter(params.folder);
  const folder = await findFolder(store, folderId);
  const isFolderMissing = folderId !== '' && !folder;
  if (isFolderMissing && body === '') {
    return NOT_FOUND;
  }
  const noteId = store.editor.createDraft({folder, body}).id;
  return {
    routes: getNoteRoutes(folder, {noteId, start: 'text'}),
    // The text is kept, in the folder last written in.
    message: isFolderMissing ? NOT_FOUND.message : undefined,
  };
}

/** Resolves to the routes that `url` stacks on the Folder list, and a message to toast. */
export async function resolveLink(store, url) {
  const {name, params} = parseLink(url) ?? {};
  switch (name) {
    case 'Folders':
      return {routes: []};
    case 'Notes': {
      const folder = await findFolder(store, params.id);
      return folder
        ? {routes: [{name, params: {folderId: folder.id}}]}
        : NOT_FOUND;
    }
    case 'Editor': {
      const folder = await store.notes.getParentFolder(params.id);
      return folder
        ? {routes: getNoteRoutes(folder, {noteId: params.id})}
        : NOT_FOUND;
    }
    case 'NewNote':
      return resolveNewNote(store, params);
    default:
      return NOT_FOUND;
  }
}
