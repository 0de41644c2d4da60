import { CalendarSettings } from '@/components/calendar/CalendarSettings';
import { ScreenshotSettings } from '@/components/capture/ScreenshotSettings';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SpeechSettings } from '@/components/listen/SpeechSettings';
import { Header } from '@/components/navigation/Header';
import { LocationSettings } from '@/components/notes/LocationSettings';
import { ExportSettings } from '@/components/settings/ExportSettings';
import { LockSettings } from '@/components/settings/LockSettings';
import { SubscriptionSettings } from '@/components/settings/SubscriptionSettings';
import { WipeSettings } from '@/components/settings/WipeSettings';

export default function SettingsScreen() {
  return (
    <Screen isTab>
      <Header title="Settings" status="No account, no tracking" />
      <ScreenBody>
        <SectionLabel>Capture</SectionLabel>
        <LocationSettings />
        <ScreenshotSettings />
        <SpeechSettings />
        <SectionLabel>Reminders</SectionLabel>
        <CalendarSettings />
        <SectionLabel>Subscription</SectionLabel>
        <SubscriptionSettings />
        <SectionLabel>Your data</SectionLabel>
        <LockSettings />
        <ExportSettings />
        <WipeSettings />
      </ScreenBody>
    </Screen>
  );
}
