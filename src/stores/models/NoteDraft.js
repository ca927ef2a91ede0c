import debounce from 'lodash.debounce';
import {flow, getEnv, types} from 'mobx-state-tree';
import {getFolder} from '../../database/folders';
import {buildBodyUpdate, getNote} from '../../database/notes';
import {createEditLimitCheck} from '../../utils/edit_limit';
import {formatNumber} from '../../utils/pluralize';
import {createSerialRunner} from '../../utils/serial_runner';
import {
  BODY_CHARACTER_LIMIT,
  countCharacters,
  hasVisibleText,
  sanitizeText,
} from '../../utils/text';
import Drawing from './Drawing';
import NotePhotos from './NotePhotos';
import NoteReminders from './NoteReminders';
import StoredNote from './StoredNote';

const AUTOSAVE_DELAY_MS = 500;
const AUTOSAVE_MAX_WAIT_MS = 2000;
const RETRY_DELAY_MS = 2000;
const RECOUNT_DELAY_MS = 300;
const IMMEDIATE_RECOUNT_LENGTH = 10000;

export const BODY_TOO_LONG_MESSAGE = `That’s too long. A note holds up to ${formatNumber(BODY_CHARACTER_LIMIT)} characters.`;

/** An open note: its content, and the autosave of its body and strokes. */
const NoteDraft = StoredNote.named('NoteDraft')
  .props({
    hasSaveFailed: false,
    drawing: types.optional(Drawing, {}),
    photos: types.optional(NotePhotos, {}),
    reminders: types.optional(NoteReminders, {}),
  })
  .volatile(() => ({body: '', savedBody: '', characterCount: 0}))
  .views(self => ({
    get hasText() {
      return hasVisibleText(self.body);
    },
    get hasContent() {
      return self.hasText || self.drawing.hasStrokes || self.photos.count > 0;
    },
  }))
  .actions(self => {
    const {database, rootStore, toast} = getEnv(self);
    const exceedsBodyLimit = createEditLimitCheck(BODY_CHARACTER_LIMIT);
    const requestSave = createSerialRunner(() => self.writeChanges());
    const scheduleSave = debounce(() => self.save(), AUTOSAVE_DELAY_MS, {
      maxWait: AUTOSAVE_MAX_WAIT_MS,
    });
    const scheduleRetry = debounce(() => self.save(), RETRY_DELAY_MS);
    const scheduleRecount = debounce(
      () => self.recountCharacters(),
      RECOUNT_DELAY_MS,
    );

    function getUnsavedBodyChange() {
      const {body} = self;
      // Whitespace alone does not create a note.
      if (body === self.savedBody || !(self.isStored || self.hasText)) {
        return null;
      }
      return {
        statements: buildBodyUpdate(self.id, sanitizeText(body)),
        markSaved: () => {
          self.savedBody = body;
        },
      };
    }

    return {
      /** Reads the stored note. A draft that is already loaded keeps its content. */
      load: flow(function* () {
        if (self.isNew && !self.isStored) {
          return;
        }
        const isLoaded = self.loadState === 'ready';
        try {
          const note = yield getNote(database, self.id);
          if (!note) {
            self.loadState = 'missing';
            return;
          }
          const {folderId, body, characterCount, ...properties} = note;
          const folder = yield getFolder(database, folderId);
          Object.assign(self, properties, {folder, isStored: true});
          if (!isLoaded) {
            const children = [self.drawing, self.photos, self.reminders];
            yield Promise.all(children.map(child => child.load()));
            Object.assign(self, {body, savedBody: body, characterCount});
            self.loadState = 'ready';
          }
        } catch {
          self.loadState = isLoaded ? 'ready' : 'failed';
        }
      }),

      /** Applies an edit, or refuses it whole if it passes the character limit. */
      setBody(body) {
        if (exceedsBodyLimit(body)) {
          toast.show(BODY_TOO_LONG_MESSAGE);
          return;
        }
        self.body = body;
        if (body.length > IMMEDIATE_RECOUNT_LENGTH) {
          scheduleRecount();
        } else {
          self.recountCharacters();
        }
        scheduleSave();
      },

      recountCharacters() {
        self.characterCount = countCharacters(sanitizeText(self.body));
      },

      /** Resolves to whether all is saved. Saves never overlap, and a failed one is retried. */
      save() {
        scheduleSave.cancel();
        scheduleRetry.cancel();
        return requestSave();
      },

      writeChanges: flow(function* () {
        const changes = [
          getUnsavedBodyChange(),
          self.drawing.getUnsavedChange(),
        ].filter(Boolean);
        try {
          if (changes.length > 0) {
            yield self.commitContent(() =>
              changes.flatMap(change => change.statements),
            );
            changes.forEach(change => change.markSaved());
          }
          self.hasSaveFailed = false;
        } catch {
          self.hasSaveFailed = !self.isDeleted;
        }
        if (self.hasSaveFailed) {
          scheduleRetry();
        }
        return !self.hasSaveFailed;
      }),

      /** Keeps the draft open until `task` settles, even if its editor closes. */
      runTask: flow(function* (task) {
        const releaseDraft = rootStore.editor.retainDraft(self);
        try {
          return yield task();
        } finally {
          releaseDraft();
        }
      }),

      markFinalized() {
        self.isNew = false;
      },
    };
  });

export default NoteDraft;
