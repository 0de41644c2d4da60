import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';
import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { captureInBrowser } from './browser/capture';
import { DatePicker } from './browser/DatePicker';
import { openBrowserHost } from './browser/host';
import { listenInBrowser } from './browser/listen';
import { playbackInBrowser } from './browser/playback';
import { systemUiInBrowser } from './browser/systemUi';
import { voiceInBrowser } from './browser/voice';
import { mountPanel } from './panel/Panel';
import { createStandInDevice } from './standins';

// Lists then draw their next rows on a timer, as on a phone. Chromium's idle callbacks can starve.
InteractionManager.setDeadline(50);

async function start() {
  const otherTabNotice = document.getElementById('other-tab');
  const host = await openBrowserHost(() => otherTabNotice?.removeAttribute('hidden'));
  otherTabNotice?.remove();

  const device = createStandInDevice(host);
  device.systemUi = systemUiInBrowser(device);
  for (const inBrowser of [listenInBrowser, playbackInBrowser, voiceInBrowser, captureInBrowser]) {
    Object.assign(device, inBrowser(device));
  }

  const services = createServices(device);
  registerRootComponent(() => <App services={services} DatePicker={DatePicker} />);

  const world = { device, services: await services };
  mountPanel(world);
  // For browser flows and the console.
  Object.assign(window, { starkept: world });
}

void start();
