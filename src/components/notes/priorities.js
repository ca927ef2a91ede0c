/** Indexed by a note's priority. `tone` is a chip tone and `color` a theme colour. */
export const PRIORITIES = [
  {title: 'None', mark: '', tone: 'neutral', color: 'secondaryText'},
  {title: 'Low', mark: '!', tone: 'neutral', color: 'secondaryText'},
  {title: 'Medium', mark: '!!', tone: 'accent', color: 'accentText'},
  {title: 'High', mark: '!!!', tone: 'danger', color: 'danger'},
];
