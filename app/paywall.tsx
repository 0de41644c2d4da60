import { router } from 'expo-router';
import { Paywall } from '@/components/access/Paywall';

export default function PaywallScreen() {
  return <Paywall onDone={() => router.dismissTo('/')} />;
}
