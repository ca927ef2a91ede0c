export {default} from '../../test/fakes/FakeReminderScheduler';
