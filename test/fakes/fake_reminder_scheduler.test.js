import {advanceTo, getDeliveryTimes} from '../support/notifications';
import {setTimeZone} from '../support/time_zone';
import {installFakeClock, setLocalTime} from '../support/timers';
import FakeReminderScheduler from './FakeReminderScheduler';

function createRequest(localTime, properties) {
  const timestamp = new Date(localTime).getTime();
  return {id: 'id', kind: 'reminder', repeat: 'none', timestamp, ...properties};
}

installFakeClock();

beforeEach(() => {
  setTimeZone('Europe/London');
  setLocalTime('2027-03-26T12:00');
});

test('rejects a timestamp that is not in the future', async () => {
  const request = createRequest('2027-03-26T12:00');

  await expect(new FakeReminderScheduler().schedule(request)).rejects.toThrow(
    'not in the future',
  );
});

test('rejects the 51st request', async () => {
  const scheduler = new FakeReminderScheduler();
  for (let index = 0; index < 50; index += 1) {
    await scheduler.schedule(
      createRequest('2027-04-01T08:00', {id: `${index}`}),
    );
  }

  await expect(
    scheduler.schedule(createRequest('2027-04-01T08:00')),
  ).rejects.toThrow('already pending');
});

test('an iOS repeat ignores its start date', async () => {
  const scheduler = new FakeReminderScheduler({platform: 'ios'});
  await scheduler.schedule(
    createRequest('2027-06-01T08:00', {repeat: 'daily'}),
  );

  await advanceTo(scheduler, '2027-03-27T12:00');

  expect(getDeliveryTimes(scheduler)).toEqual(['2027-03-27T08:00']);
});

test('an Android repeat drifts at a daylight saving change', async () => {
  const scheduler = new FakeReminderScheduler({platform: 'android'});
  await scheduler.schedule(
    createRequest('2027-03-27T08:00', {repeat: 'daily'}),
  );

  await advanceTo(scheduler, '2027-03-28T12:00');

  expect(getDeliveryTimes(scheduler)).toEqual([
    '2027-03-27T08:00',
    '2027-03-28T09:00',
  ]);
});
