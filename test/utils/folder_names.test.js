import {PALETTE_KEYS} from '../../src/theme';
import {getLeastUsedColor, hasFolderNamed} from '../../src/utils/folder_names';

test('a duplicate name is recognized across case and accents', () => {
  expect(hasFolderNamed([{name: 'Café'}], ' CAFE ')).toBe(true);
});

test('the preselected colour is an unused one', () => {
  const folders = [{color: 'red'}, {color: 'orange'}, {color: 'green'}];

  expect(getLeastUsedColor(folders, PALETTE_KEYS)).toBe('yellow');
});
