import {clear} from 'idb-keyval';
import {createRoot} from 'react-dom/client';
import App from '../src/screens/App';
import {createRootStore} from '../src/stores/RootStore';
import './app.css';
import {createServices} from './services';
import {emulateTouchBehavior} from './touch_behavior';

/** The preview's entry point. The panel and the browser tests use `window.jotfold`. */
export default async function renderApp(container) {
  const services = await createServices();
  const store = createRootStore(services);

  window.jotfold = {
    services,
    store,
    async loadSampleNotes() {
      const {addSampleNotes} = await import('./sample_notes');
      await addSampleNotes(store);
    },
    async loadGeneratedNotes(noteCount) {
      const {seedDatabase} = await import('../bench/seed_database');
      const now = Date.now();
      await seedDatabase(services.database, {seed: now, noteCount, now});
      await store.folders.list.load();
    },
    async reset() {
      await clear();
      localStorage.clear();
      location.reload();
    },
  };

  emulateTouchBehavior();
  document.body.classList.toggle('framed', window.self !== window.top);
  createRoot(container).render(<App store={store} />);
  window.parent.dispatchEvent(
    new CustomEvent('jotfold-ready', {detail: window.jotfold}),
  );
}
