import {pressButton} from './actions';

export function getSearchInput(page) {
  return page.getByRole('textbox', {name: 'Search notes'});
}

/** Opens Search from the visible list and types `query`. */
export async function searchFor(page, query) {
  await pressButton(page, 'Search');
  await getSearchInput(page).fill(query);
}

/** Makes search queries succeed ('normal'), reject ('failing') or never settle ('pending'). */
export function setSearchBehavior(page, behavior) {
  return page.evaluate(name => {
    const {database} = window.jotfold.services;
    const {executeQuery} = Object.getPrototypeOf(database);
    const executeSearch = {
      normal: executeQuery,
      failing: () => Promise.reject(new Error('Injected read failure')),
      pending: () => new Promise(() => {}),
    }[name];
    database.executeQuery = (sql, parameters) =>
      (sql.includes('instr(') ? executeSearch : executeQuery).call(
        database,
        sql,
        parameters,
      );
  }, behavior);
}
