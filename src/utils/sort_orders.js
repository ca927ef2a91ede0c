// Each sort key with its menu title and the direction that choosing it selects.

export const FOLDER_SORTS = [
  {key: 'manual', title: 'Manual', dir: 'asc'},
  {key: 'name', title: 'Name', dir: 'asc'},
  {key: 'created', title: 'Created', dir: 'desc'},
  {key: 'updated', title: 'Updated', dir: 'desc'},
];

export const NOTE_SORTS = [
  {key: 'manual', title: 'Manual', dir: 'asc'},
  {key: 'edited', title: 'Edited', dir: 'desc'},
  {key: 'created', title: 'Created', dir: 'desc'},
  {key: 'deadline', title: 'Deadline', dir: 'asc'},
  {key: 'priority', title: 'Priority', dir: 'desc'},
  {key: 'title', title: 'Title', dir: 'asc'},
];
