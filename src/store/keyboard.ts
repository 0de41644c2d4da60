import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Only iOS gives notice before the keyboard moves. */
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardUp(): boolean {
  const [isUp, setIsUp] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setIsUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}

/** Room for the home bar, which the keyboard covers when it is up. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardUp() ? 0 : bottom;
}
