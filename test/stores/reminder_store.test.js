import {reaction} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {createRootStore} from '../../src/stores/RootStore';
import {failCall} from '../support/interception';
import {advanceTo, createReminderHarness} from '../support/notifications';
import {installFakeClock, setLocalTime} from '../support/timers';

let harness;
let scheduler;

installFakeClock();

beforeEach(async () => {
  setLocalTime('2027-01-10T12:00');
  harness = await createReminderHarness({mode: 'undetermined'});
  scheduler = harness.scheduler;
});

describe('permission', () => {
  test('is not requested at launch', () => {
    expect(scheduler.calls).not.toContain('requestPermission');
    expect(harness.store.permission).toBe('unknown');
  });

  test('is not requested again once granted', async () => {
    await harness.store.requestPermission();
    scheduler.calls = [];

    expect(await harness.store.requestPermission()).toBe(true);
    expect(scheduler.calls).not.toContain('requestPermission');
  });

  test('stays denied after a restart', async () => {
    scheduler.promptAnswer = 'denied';
    await harness.store.requestPermission();

    await harness.launch();

    expect(harness.store.permission).toBe('denied');
  });

  test('is denied after it is revoked', async () => {
    await harness.store.requestPermission();
    scheduler.mode = 'denied';

    await harness.store.sync('foreground');

    expect(harness.store.permission).toBe('denied');
  });

  test('is granted although the answer cannot be stored', async () => {
    failCall(getEnv(harness.rootStore).preferences, 'setItem');

    expect(await harness.store.requestPermission()).toBe(true);
  });

  test('is not granted when the scheduler throws', async () => {
    scheduler.mode = 'throws';

    expect(await harness.store.requestPermission()).toBe(false);
  });
});

describe('a press', () => {
  let openedLinks;

  // Takes each pending link, as the navigator does.
  function collectLinks(rootStore) {
    reaction(
      () => rootStore.pendingLink,
      link => {
        if (link) {
          openedLinks.push(link);
          rootStore.clearPendingLink();
        }
      },
    );
  }

  beforeEach(async () => {
    openedLinks = [];
    collectLinks(harness.rootStore);
    await harness.store.requestPermission();
    await harness.addReminders({fireAt: '2027-01-10T13:00', repeat: 'daily'});
    scheduler.shouldReportDeliveries = false;
    await advanceTo(scheduler, '2027-01-10T13:00');
  });

  test('that is reported twice opens the note once', async () => {
    const [request] = scheduler.delivered;

    await Promise.all([scheduler.press(request), scheduler.press(request)]);

    expect(openedLinks).toEqual(['jotfold://note/note']);
  });

  test('that starts the app opens the note', async () => {
    const rootStore = createRootStore(getEnv(harness.rootStore));

    await scheduler.press(scheduler.delivered[0]);

    expect(rootStore.pendingLink).toBe('jotfold://note/note');
  });

  test('on the next delivery of the same repeat opens the note again', async () => {
    const [request] = scheduler.delivered;
    await scheduler.press(request);
    setLocalTime('2027-01-11T13:00');

    await scheduler.press(request);

    expect(openedLinks).toHaveLength(2);
  });

  test('on the refill notification opens no note', async () => {
    await scheduler.press({id: 'refill:1', kind: 'refill'});

    expect(openedLinks).toEqual([]);
  });
});

test('the next sync stores the state that a failed write lost', async () => {
  await harness.addReminders({fireAt: '2027-01-11T09:00'});
  harness.database.shouldFailWrites = true;
  await harness.store.requestPermission();
  harness.database.shouldFailWrites = false;

  await harness.store.sync('commit');

  expect(await harness.listStates()).toEqual(['scheduled']);
});

test.each(['openNotificationSettings', 'openAlarmSettings'])(
  'a failure of %s is reported',
  async methodName => {
    failCall(scheduler, methodName);

    await harness.store[methodName]();

    expect(getEnv(harness.rootStore).toast.messages).toEqual([
      'Couldn’t open Settings',
    ]);
  },
);
