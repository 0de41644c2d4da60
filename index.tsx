import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { Button } from '@/components/common/Button';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { createBaseDevice } from '@/native/baseDevice';
import { createCalendarDevice } from '@/native/calendar';
import { createCaptureDevice } from '@/native/capture';
import { createDatePicker } from '@/native/datePicker';
import { createHandsFreeDevice } from '@/native/handsFree';
import { createListenDevice } from '@/native/listen';
import { createLockDevice } from '@/native/lock';
import { createPlaybackDevice } from '@/native/playback';
import { createVoiceDevice } from '@/native/voice';
import { createServices } from '@/services/createServices';
import { storeBilling } from './modules/billing';
import { createDeviceIntelligence } from './modules/intelligence';

const base = createBaseDevice();

// Outside React, because Siri, a tile or a notification can start the app with no screen.
const services = createServices({
  ...base,
  intelligence: createDeviceIntelligence(),
  billing: storeBilling,
  ...createListenDevice(base),
  ...createPlaybackDevice(base),
  ...createVoiceDevice(base),
  ...createCaptureDevice(base),
  ...createCalendarDevice(base),
  ...createHandsFreeDevice(base),
  ...createLockDevice(base),
});

const DatePicker = createDatePicker({ Button, accent: colors.violetGlow, gap: space.sm });

registerRootComponent(() => <App services={services} DatePicker={DatePicker} />);
