const folderStatements = [
  // isProvisional marks the folder that the app created for a new note. It is
  // removed when that note is discarded.
  `CREATE TABLE folders (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (name <> ''),
    nameSortKey TEXT NOT NULL,
    color TEXT NOT NULL,
    pinned INTEGER NOT NULL DEFAULT 0,
    manualOrder REAL NOT NULL,
    noteSortKey TEXT NOT NULL DEFAULT 'edited',
    noteSortDir TEXT NOT NULL DEFAULT 'desc',
    noteCount INTEGER NOT NULL DEFAULT 0,
    isProvisional INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
];

const noteStatements = [
  // sequence is the rowid, which every index ends with: it breaks sort ties.
  // isProvisional marks a new note whose editor has not closed yet.
  `CREATE TABLE notes (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    folderId TEXT NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    titleSortKey TEXT NOT NULL,
    snippet TEXT NOT NULL,
    characterCount INTEGER NOT NULL,
    hasText INTEGER NOT NULL,
    hasHandwriting INTEGER NOT NULL DEFAULT 0,
    photoCount INTEGER NOT NULL DEFAULT 0,
    color TEXT,
    pinned INTEGER NOT NULL DEFAULT 0,
    priority INTEGER NOT NULL DEFAULT 0 CHECK (priority BETWEEN 0 AND 3),
    deadline TEXT,
    badgeEnabled INTEGER NOT NULL DEFAULT 0,
    manualOrder REAL NOT NULL,
    isProvisional INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE noteBodies (
    noteId TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
    body TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE noteSearchTexts (
    noteId TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX notesByManualOrder ON notes (folderId, pinned, manualOrder)',
  'CREATE INDEX notesByEdited ON notes (folderId, pinned, updatedAt)',
  'CREATE INDEX notesByCreated ON notes (folderId, pinned, createdAt)',
  'CREATE INDEX notesByDeadline ON notes (folderId, pinned, deadline)',
  'CREATE INDEX notesByPriority ON notes (folderId, pinned, priority)',
  'CREATE INDEX notesByTitle ON notes (folderId, pinned, titleSortKey)',
  'CREATE INDEX recentNotes ON notes (updatedAt)',
  'CREATE INDEX pinnedNotes ON notes (updatedAt) WHERE pinned = 1',
  'CREATE INDEX badgeNotes ON notes (deadline) WHERE badgeEnabled = 1',
  'CREATE INDEX provisionalNotes ON notes (id) WHERE isProvisional = 1',
  `CREATE TRIGGER countInsertedNote AFTER INSERT ON notes BEGIN
    UPDATE folders SET noteCount = noteCount + 1 WHERE id = NEW.folderId;
  END`,
  `CREATE TRIGGER countDeletedNote AFTER DELETE ON notes BEGIN
    UPDATE folders SET noteCount = noteCount - 1 WHERE id = OLD.folderId;
  END`,
  `CREATE TRIGGER countMovedNote AFTER UPDATE OF folderId ON notes BEGIN
    UPDATE folders SET noteCount = noteCount - 1 WHERE id = OLD.folderId;
    UPDATE folders SET noteCount = noteCount + 1 WHERE id = NEW.folderId;
  END`,
];

const strokeStatements = [
  `CREATE TABLE strokes (
    id TEXT PRIMARY KEY,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    color TEXT NOT NULL,
    width INTEGER NOT NULL CHECK (width IN (1, 3, 6)),
    points TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX strokesByNote ON strokes (noteId, position)',
  `CREATE TRIGGER flagInsertedStroke AFTER INSERT ON strokes BEGIN
    UPDATE notes SET hasHandwriting = 1
    WHERE id = NEW.noteId AND hasHandwriting = 0;
  END`,
  `CREATE TRIGGER flagDeletedStroke AFTER DELETE ON strokes BEGIN
    UPDATE notes SET hasHandwriting = 0
    WHERE id = OLD.noteId
      AND NOT EXISTS (SELECT 1 FROM strokes WHERE noteId = OLD.noteId);
  END`,
];

const photoStatements = [
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    fileUri TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    addedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX photosByNote ON photos (noteId, position)',
  // Files whose rows are deleted, directly or by cascade, and that remain to be
  // removed from storage.
  'CREATE TABLE deletedPhotoFiles (fileUri TEXT PRIMARY KEY) STRICT',
  `CREATE TRIGGER countInsertedPhoto AFTER INSERT ON photos BEGIN
    UPDATE notes SET photoCount = photoCount + 1 WHERE id = NEW.noteId;
  END`,
  `CREATE TRIGGER countDeletedPhoto AFTER DELETE ON photos BEGIN
    UPDATE notes SET photoCount = photoCount - 1 WHERE id = OLD.noteId;
    INSERT INTO deletedPhotoFiles (fileUri) VALUES (OLD.fileUri);
  END`,
];

const reminderStatements = [
  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    fireAt TEXT NOT NULL,
    repeat TEXT NOT NULL
      CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
    osNotificationId TEXT,
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'fired', 'failed'))
  ) STRICT`,
  'CREATE INDEX remindersByNote ON reminders (noteId)',
  "CREATE INDEX activeReminders ON reminders (fireAt) WHERE state <> 'fired'",
];

const settingStatements = [
  'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  // targetId has no foreign key: a widget outlives its deleted target.
  `CREATE TABLE widgetConfigs (
    widgetId TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('folder', 'note')),
    targetId TEXT NOT NULL
  ) STRICT`,
];

export default [
  ...folderStatements,
  ...noteStatements,
  ...strokeStatements,
  ...photoStatements,
  ...reminderStatements,
  ...settingStatements,
];
