import {useRef} from 'react';

/** Wraps an async `action` so that calls during a run, such as a double tap, are ignored. */
export function useSingleFlight(action) {
  const isRunning = useRef(false);
  return async (...parameters) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await action(...parameters);
    } finally {
      isRunning.current = false;
    }
  };
}
