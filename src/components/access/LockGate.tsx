import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import { useServices } from '@/store/context';
import { LockScreen } from './LockScreen';

/** Hides the app while it is locked. It stays mounted, so an open note is there after unlocking. */
export function LockGate({ children }: { children: ReactNode }) {
  const { lock, device } = useServices();
  const { isOn, isLocked } = useStore(lock.state);
  // Hidden on leaving, because on return the first frame is drawn before the time away is known.
  const isAway = useStore(device.lifecycle, ({ inFront }) => isOn && !inFront);
  const isHidden = isLocked || isAway;
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    if (!isLocked) return;
    // A link may open a screen beneath whose field takes the keyboard.
    Keyboard.dismiss();
    const listener = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => listener.remove();
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isHidden} collapsable={false} style={[styles.fill, isHidden && HIDDEN]}>
        {hasBeenUnlocked && children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
}

/** `visibility` is the web's way to take it out of the keyboard's reach too. */
const HIDDEN = { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as ViewStyle;

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.ground } });
