import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { StartFailure } from './components/navigation/StartFailure';
import { fonts } from './constants/theme';
import type { Services } from './services/createServices';
import { storageFailure } from './services/storageFailure';
import { EntryContext } from './store/context';
import { keepQueriesLive, queryClient } from './store/live';
import { succeed, type Result } from './types/result';
import type { DatePickerProps } from './types/system';

const routes = require.context('../app', true, /\.tsx?$/);

const FONT_FILES = {
  ...Ionicons.font,
  [fonts.mono]: require('../assets/fonts/JetBrainsMono-Regular.ttf'),
  [fonts.monoBold]: require('../assets/fonts/JetBrainsMono-Bold.ttf'),
  [fonts.sans]: require('../assets/fonts/PlusJakartaSans-Regular.ttf'),
  [fonts.sansItalic]: require('../assets/fonts/PlusJakartaSans-Italic.ttf'),
  [fonts.sansBold]: require('../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
};

void SplashScreen.preventAutoHideAsync();

interface Props<Handed> {
  services: Handed;
  DatePicker: ComponentType<DatePickerProps>;
}

function Routes({ services, DatePicker }: Props<Services>) {
  const entry = useMemo(() => ({ services, DatePicker }), [services, DatePicker]);
  useEffect(() => keepQueriesLive(services), [services]);
  return (
    <EntryContext value={entry}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </EntryContext>
  );
}

export function App({ services, DatePicker }: Props<Promise<Services>>) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [started, setStarted] = useState<Result<Services> | null>(null);
  useEffect(() => void services.then(succeed, storageFailure).then(setStarted), [services]);

  const isReady = started !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!started.ok) return <StartFailure message={started.message} />;
  return <Routes services={started.value} DatePicker={DatePicker} />;
}
