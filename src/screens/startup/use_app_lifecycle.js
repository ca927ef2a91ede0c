import dayjs from 'dayjs';
import {getEnv} from 'mobx-state-tree';
import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Connects `store` to launch, links, app state and midnight. The caller is an observer. */
export function useAppLifecycle(store) {
  const isReady = store.startState === 'ready';
  const {now} = store.clock;

  useEffect(() => {
    store.start();
    return getEnv(store).links.subscribe(store.openLink);
  }, [store]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const frame = requestAnimationFrame(() => store.handleLaunch());
    const subscription = AppState.addEventListener('change', state =>
      state === 'active' ? store.handleForeground() : store.handleBackground(),
    );
    return () => {
      cancelAnimationFrame(frame);
      subscription.remove();
    };
  }, [store, isReady]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const delay = dayjs(now).add(1, 'day').startOf('day').diff(dayjs());
    const timer = setTimeout(() => store.handleForeground(), delay);
    return () => clearTimeout(timer);
  }, [store, isReady, now]);
}
