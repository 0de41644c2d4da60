import { Platform } from 'react-native';

/** The shop that sells the subscription, and its pages. */
export const STORE = Platform.select({
  android: {
    name: 'Google Play',
    subscriptions: 'https://play.google.com/store/account/subscriptions',
    terms: 'https://play.google.com/about/play-terms/',
  },
  default: {
    name: 'the App Store',
    subscriptions: 'https://apps.apple.com/account/subscriptions',
    terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
});
