import {useEffect, useState} from 'react';
import {createRoot} from 'react-dom/client';
import NotificationPanel from './notification_panel';
import './panel.css';
import WidgetPanel from './widget_panel';

function DataPanel({app}) {
  const [isLoading, setIsLoading] = useState(false);

  async function load(action) {
    setIsLoading(true);
    await action();
    setIsLoading(false);
  }

  return (
    <section>
      <h2>Data and device</h2>
      <fieldset disabled={isLoading} className="row">
        <button onClick={() => load(app.loadSampleNotes)}>
          Load sample notes
        </button>
        <button onClick={() => load(() => app.loadGeneratedNotes(10000))}>
          Add 10,000 notes
        </button>
        <button onClick={app.reset}>Reset</button>
      </fieldset>
      <label>
        <input
          type="checkbox"
          onChange={event => {
            app.services.database.shouldFailWrites = event.target.checked;
          }}
        />
        Fail every write
      </label>
      <label>
        Camera
        <select
          onChange={event => {
            app.services.photoPicker.cameraStatus = event.target.value;
          }}>
          <option value="available">Available</option>
          <option value="denied">Denied</option>
          <option value="unavailable">Unavailable</option>
        </select>
      </label>
    </section>
  );
}

function LinkPanel({app}) {
  return (
    <section>
      <h2>Open a link</h2>
      <form
        className="row"
        action={form => app.store.openLink(form.get('url'))}>
        <input
          name="url"
          aria-label="Link"
          defaultValue="jotfold://new?text=Hello"
        />
        <button>Open</button>
      </form>
    </section>
  );
}

function Preview() {
  const [{app, launchCount}, setLaunch] = useState({launchCount: 0});

  useEffect(() => {
    const handleReady = event =>
      setLaunch(launch => ({
        app: event.detail,
        launchCount: launch.launchCount + 1,
      }));
    window.addEventListener('jotfold-ready', handleReady);
    return () => window.removeEventListener('jotfold-ready', handleReady);
  }, []);

  return (
    <main>
      <div className="phone">
        <iframe title="Jotfold" src={location.href} allow="clipboard-write" />
      </div>
      <aside key={launchCount}>
        <div>
          <h1>Jotfold preview</h1>
          <p>The phone app, with stand-ins for its native services.</p>
          {app && (
            <>
              <DataPanel app={app} />
              <LinkPanel app={app} />
              <NotificationPanel app={app} />
            </>
          )}
        </div>
        <div>{app && <WidgetPanel app={app} />}</div>
      </aside>
    </main>
  );
}

export default function renderPanel(container) {
  createRoot(container).render(<Preview />);
}
