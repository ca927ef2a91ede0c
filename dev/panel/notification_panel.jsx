import dayjs from 'dayjs';
import {useEffect, useReducer} from 'react';
import './notification_panel.css';

const POLL_INTERVAL_MS = 300;

const MODE_TITLES = {
  granted: 'Allowed',
  denied: 'Denied',
  throws: 'Scheduler error',
};

function RequestSummary({request, timestamp}) {
  const {kind, badgeCount, title, body, repeat} = request;
  return (
    <>
      <strong>
        {kind === 'badge' ? `Badge becomes ${badgeCount}` : title}
      </strong>
      <time>
        {dayjs(timestamp).format('D MMM YYYY, HH:mm')}
        {repeat !== 'none' && `, ${repeat}`}
      </time>
      {body && <span>{body}</span>}
    </>
  );
}

export default function NotificationPanel({app}) {
  const scheduler = app.services.reminderScheduler;
  const {badgeCount, delivered, pendingRequests} = scheduler;
  const [, refresh] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // Like a visit to the phone's settings, which ends with a foreground.
  function configure(settings) {
    scheduler.configure(settings);
    refresh();
    app.store.handleForeground();
  }

  return (
    <section className="notifications">
      <header>
        <h2>Notifications</h2>
        <p>
          Icon badge{' '}
          <output aria-label="Icon badge" data-empty={badgeCount === 0}>
            {badgeCount}
          </output>
        </p>
      </header>
      <div className="row settings">
        <label>
          Permission
          <select
            value={scheduler.mode}
            onChange={event => configure({mode: event.target.value})}>
            {Object.entries(MODE_TITLES).map(([mode, title]) => (
              <option key={mode} value={mode}>
                {title}
              </option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            checked={scheduler.canScheduleExactly}
            onChange={event =>
              configure({canScheduleExactly: event.target.checked})
            }
          />
          Exact alarms
        </label>
      </div>
      {delivered.length > 0 && (
        <>
          <p>Delivered: press one to open its note</p>
          <ul aria-label="Delivered notifications">
            {[...delivered].reverse().map(notification => (
              <li key={notification.id + notification.deliveredAt}>
                <button
                  className="request"
                  onClick={() => scheduler.press(notification)}>
                  <RequestSummary
                    request={notification}
                    timestamp={notification.deliveredAt}
                  />
                </button>
              </li>
            ))}
          </ul>
        </>
      )}
      <p>{pendingRequests.length} pending</p>
      {pendingRequests.length > 0 && (
        <ul aria-label="Pending notifications" tabIndex={0}>
          {pendingRequests.map(request => (
            <li key={request.id} className="request">
              <RequestSummary request={request} timestamp={request.timestamp} />
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}
