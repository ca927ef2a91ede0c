// Builds the WidgetSnapshot objects that docs/widget-data.md describes.
import tokens from '../theme/tokens.json';
import {getDeadlineLabel} from '../utils/deadline';
import {getFolderLink, getNewNoteLink, getNoteLink} from '../utils/deep_links';
import {formatCount} from '../utils/pluralize';
import {ellipsizeText, hasVisibleText} from '../utils/text';

export const LINE_LIMIT = 6;
// About what a large widget shows.
const EXCERPT_CHARACTER_LIMIT = 600;

export function getTargetKey(kind, targetId) {
  return `${kind}:${targetId}`;
}

/** Returns `{kind, targetId}`, or null if `targetKey` is malformed. */
export function parseTargetKey(targetKey) {
  const match = /^(folder|note):(.+)$/.exec(targetKey);
  return match && {kind: match[1], targetId: match[2]};
}

function getExcerptLines(text) {
  const fullText = text
    .split('\n')
    .filter(hasVisibleText)
    .slice(0, LINE_LIMIT)
    .map(line => line.trim())
    .join('\n');
  return fullText === ''
    ? []
    : ellipsizeText(fullText, EXCERPT_CHARACTER_LIMIT).split('\n');
}

/** `notes` are the first notes of `folder`, in its display order. */
export function createFolderSnapshot(folder, notes) {
  return {
    key: getTargetKey('folder', folder.id),
    kind: 'folder',
    title: folder.name,
    subtitle: formatCount(folder.noteCount, 'note'),
    lines: notes.map(note => note.title),
    lineLinks: notes.map(note => getNoteLink(note.id)),
    noteCount: folder.noteCount,
    deadline: null,
    deadlineLabel: null,
    color: folder.color,
    colors: tokens.palette[folder.color] ?? null,
    deepLink: getFolderLink(folder.id),
    newNoteLink: getNewNoteLink(folder.id),
    updatedAt: folder.updatedAt,
  };
}

export function createNoteSnapshot(note, now) {
  return {
    key: getTargetKey('note', note.id),
    kind: 'note',
    title: note.title,
    subtitle: note.folderName,
    lines: getExcerptLines(note.textAfterTitle),
    lineLinks: [],
    noteCount: null,
    deadline: note.deadline,
    deadlineLabel: note.deadline && getDeadlineLabel(note.deadline, now),
    color: note.color,
    colors: tokens.palette[note.color] ?? null,
    deepLink: getNoteLink(note.id),
    newNoteLink: null,
    updatedAt: note.updatedAt,
  };
}
