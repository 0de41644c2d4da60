import { Stack } from 'expo-router';
import { useStore } from 'zustand';
import { LockGate } from '@/components/access/LockGate';
import { Onboarding } from '@/components/access/Onboarding';
import { CalendarHost } from '@/components/calendar/CalendarHost';
import { CaptureHost } from '@/components/capture/CaptureHost';
import { HandsFreeHost } from '@/components/handsFree/HandsFreeHost';
import { AppFrame } from '@/components/navigation/AppFrame';
import { useServices } from '@/store/context';

export { ScreenFailure as ErrorBoundary } from '@/components/navigation/ScreenFailure';

export const unstable_settings = { anchor: '(tabs)' };

const FROM_BELOW = { animation: 'slide_from_bottom' } as const;

export default function RootLayout() {
  const services = useServices();
  const isOnboarded = useStore(services.isOnboarded);
  const { isLocked } = useStore(services.lock.state);
  return (
    <LockGate>
      <AppFrame>
        {isOnboarded ? (
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="listen" options={FROM_BELOW} />
            <Stack.Screen name="paywall" options={FROM_BELOW} />
          </Stack>
        ) : (
          <Onboarding />
        )}
        {isOnboarded && !isLocked && (
          <>
            <CalendarHost />
            <CaptureHost />
            <HandsFreeHost />
          </>
        )}
      </AppFrame>
    </LockGate>
  );
}
