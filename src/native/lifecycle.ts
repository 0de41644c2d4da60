import { subMonths } from 'date-fns/subMonths';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Lifecycle } from '@/types/system';

const PERIODS_THAT_HERMES_CACHES = 32;

/** Hermes keeps the old time zone until it is asked about a date that it has not cached. */
function noticeTimeZone() {
  for (let back = 0; back <= PERIODS_THAT_HERMES_CACHES; back++) {
    subMonths(Date.now(), 3 * back).getTimezoneOffset();
  }
}

export function watchLifecycle(): Lifecycle {
  const lifecycle = createStore(() => ({ inFront: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (state) => {
    if (state === 'active') noticeTimeZone();
    // iOS is inactive under Face ID, Siri or Control Centre, without having left.
    if (state === 'active' || state === 'background') {
      lifecycle.setState({ inFront: state === 'active' });
    }
  });
  return lifecycle;
}
