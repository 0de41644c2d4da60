import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '@/constants/colors';
import { useServices } from '@/store/context';
import { Dialog } from '../common/Dialog';
import { LayerHost } from '../common/Layer';
import { Toaster } from '../common/Toaster';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };

/** What surrounds every screen: the keyboard's room, sheets, the dialog and toasts. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { noteInput } = useServices().activity;
  return (
    <ThemeProvider value={THEME}>
      <GestureHandlerRootView style={styles.fill}>
        <StatusBar style="light" />
        <KeyboardAvoidingView
          behavior="padding"
          onTouchStart={noteInput}
          onTouchMove={noteInput}
          style={styles.fill}
        >
          <LayerHost>
            {children}
            <Dialog />
          </LayerHost>
        </KeyboardAvoidingView>
        <Toaster />
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.ground } });
