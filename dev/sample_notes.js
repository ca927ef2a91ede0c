import dayjs from 'dayjs';
import {getEnv} from 'mobx-state-tree';
import {planFolderInsert} from '../src/database/folders';
import {buildNoteInsert} from '../src/database/notes';
import {toDeadline} from '../src/utils/deadline';
import {createId} from '../src/utils/ids';
import {buildSampleDrawing} from './sample_drawing';

const SAMPLE_FOLDERS = [
  {
    name: 'Work',
    color: 'blue',
    pinned: true,
    notes: [
      {
        body: 'Send Q1 budget to finance\nAdd the two contractor lines, then check travel against last year.',
        color: 'yellow',
        pinned: true,
        priority: 3,
        daysLeft: 0,
        badgeEnabled: true,
      },
      {
        body: 'Stand-up, Tuesday\nRelease moves to Thursday. Ask design about the empty states.',
      },
      {
        body: 'Whiteboard: onboarding flow\nThree steps, skip the tour. Prototype is at example.com/onboarding',
        color: 'blue',
        daysLeft: 3,
        hasDrawing: true,
      },
      {
        body: 'Expense receipts\nTaxi, hotel, the team dinner and the station café',
        priority: 2,
        daysLeft: -2,
        badgeEnabled: true,
      },
      {
        body: 'Reading list\nThe two papers on sync, and the accessibility audit',
      },
      {
        body: 'Interview questions\nWhat did you ship last, and what would you change?',
      },
    ],
  },
  {
    name: 'Home',
    color: 'green',
    pinned: true,
    notes: [
      {
        body: 'Groceries\nOat milk, eggs, butter\nTwo lemons\nAubergines and white miso\nCoffee beans\nSomething for Sunday',
        color: 'green',
        daysLeft: 1,
      },
      {
        body: 'Renew car insurance\nCompare the two quotes first',
        color: 'yellow',
        daysLeft: 12,
      },
      {body: 'Paint colours for the hall\nWarm white, or the pale green'},
    ],
  },
  {
    name: 'Lisbon in May',
    color: 'orange',
    notes: [
      {
        body: 'Where to eat\nGrilled sardines by the river, and custard tarts at the Café by the tram stop, before it gets busy',
      },
      {
        body: 'Flights and hotel\nOut on the 14th, back on the 19th. Breakfast is in the cafeteria next door',
      },
    ],
  },
  {
    name: 'Recipes',
    color: 'red',
    notes: [
      {
        body: 'Miso aubergine\nなす田楽: score, brush with miso and mirin, grill for 8 minutes',
      },
      {
        body: 'Lemon and olive oil cake\n3 eggs, 200 g sugar, 180 ml oil, 2 lemons',
      },
      {body: 'Sunday ragù\nLow heat, three hours, a splash of milk at the end'},
      {body: 'Café de olla\nCinnamon, dark sugar, orange peel'},
    ],
  },
  {name: 'Ideas', color: 'purple', notes: []},
];

const MINUTES_BETWEEN_NOTES = 1130;

function buildSampleNote(
  {daysLeft, hasDrawing, ...note},
  folderId,
  index,
  folderTime,
) {
  const minutes = index * MINUTES_BETWEEN_NOTES;
  const timestamp = folderTime.subtract(minutes, 'minute').toISOString();
  const id = createId();
  const noteInsert = buildNoteInsert({
    ...note,
    id,
    folderId,
    deadline:
      daysLeft === undefined ? null : toDeadline(dayjs().add(daysLeft, 'day')),
    manualOrder: index,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  return [...noteInsert, ...(hasDrawing ? buildSampleDrawing(id) : [])];
}

export async function addSampleNotes(store) {
  const {database, writer} = getEnv(store);
  // Last to first, because each folder goes on top of the manual order.
  for (const [index, {notes, ...folder}] of [
    ...SAMPLE_FOLDERS.entries(),
  ].reverse()) {
    const id = createId();
    const folderTime = dayjs().subtract(index * 95 + 29, 'minute');
    await writer.commit(async () => [
      await planFolderInsert(
        database,
        {...folder, id},
        store.settings.folderSort,
        folderTime.toISOString(),
      ),
      ...notes.flatMap((note, noteIndex) =>
        buildSampleNote(note, id, noteIndex, folderTime),
      ),
    ]);
  }
}
