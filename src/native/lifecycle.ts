import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Lifecycle } from '@/types/system';

export function watchLifecycle(): Lifecycle {
  const lifecycle = createStore(() => ({ inFront: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (state) => {
    // iOS is inactive under Face ID, Siri or Control Centre, without having left.
    if (state === 'active' || state === 'background') {
      lifecycle.setState({ inFront: state === 'active' });
    }
  });
  return lifecycle;
}
