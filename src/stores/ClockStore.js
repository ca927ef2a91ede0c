import {flow, getEnv, types} from 'mobx-state-tree';

/** What date labels depend on. `now` advances at midnight and on foreground. */
const ClockStore = types
  .model('ClockStore', {is24Hour: true})
  .volatile(() => ({now: new Date()}))
  .actions(self => ({
    refresh: flow(function* () {
      self.now = new Date();
      self.is24Hour = yield getEnv(self).deviceSettings.is24HourClock();
    }),
  }));

export default ClockStore;
