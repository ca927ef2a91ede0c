import {normalizeSearchText} from './search';
import {
  collapseWhitespace,
  exceedsCharacterLimit,
  FOLDER_NAME_CHARACTER_LIMIT,
  hasVisibleText,
  sanitizeText,
} from './text';

/** The folder that the app creates for a note when there is none. */
export const DEFAULT_FOLDER = {name: 'Notes', color: 'orange'};

/** Returns `name` trimmed, on one line. */
export function cleanFolderName(name) {
  return collapseWhitespace(sanitizeText(name)).trim();
}

/** Returns the message that explains why `name` cannot be saved, or null. */
export function getFolderNameError(name) {
  const cleanName = cleanFolderName(name);
  if (!hasVisibleText(cleanName)) {
    return 'Give the folder a name.';
  }
  if (exceedsCharacterLimit(cleanName, FOLDER_NAME_CHARACTER_LIMIT)) {
    return `A folder name can have up to ${FOLDER_NAME_CHARACTER_LIMIT} characters.`;
  }
  return null;
}

export function hasFolderNamed(folders, name) {
  const searchName = normalizeSearchText(cleanFolderName(name));
  return folders.some(
    folder => normalizeSearchText(folder.name) === searchName,
  );
}

export function filterFoldersByName(folders, query) {
  const searchQuery = normalizeSearchText(cleanFolderName(query));
  return folders.filter(folder =>
    normalizeSearchText(folder.name).includes(searchQuery),
  );
}

/** Returns the first of `colors` among those that `folders` use least. */
export function getLeastUsedColor(folders, colors) {
  const useCounts = colors.map(
    color => folders.filter(folder => folder.color === color).length,
  );
  return colors[useCounts.indexOf(Math.min(...useCounts))];
}
