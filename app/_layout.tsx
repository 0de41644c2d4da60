import { Stack } from 'expo-router';
import { CalendarHost } from '@/components/calendar/CalendarHost';
import { CaptureHost } from '@/components/capture/CaptureHost';
import { HandsFreeHost } from '@/components/handsFree/HandsFreeHost';
import { AppFrame } from '@/components/navigation/AppFrame';

export const unstable_settings = { anchor: '(tabs)' };

const FROM_BELOW = { animation: 'slide_from_bottom' } as const;

export default function RootLayout() {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="listen" options={FROM_BELOW} />
        <Stack.Screen name="paywall" options={FROM_BELOW} />
      </Stack>
      <CalendarHost />
      <CaptureHost />
      <HandsFreeHost />
    </AppFrame>
  );
}
