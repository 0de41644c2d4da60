import { useServices } from '@/store/context';
import { showToast } from '@/store/toasts';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SectionLabel } from '../common/SectionLabel';
import { Steps } from './Steps';

const STEPS = [
  'In Shortcuts, open Automation and tap +.',
  'Choose Wallet (Transaction on iOS 18), pick your cards and select Run Immediately.',
  'Create a new shortcut and add Starkept’s “Log Payment” action.',
  'Set Merchant, Amount and Card to Shortcut Input, then tap each and pick the detail of that name.',
];

const NOT_INSTALLED = {
  text: 'Shortcuts could not be opened. Get it from the App Store.',
  tone: 'failed',
} as const;

export function WalletGuide() {
  const { systemUi } = useServices().device;
  return (
    <>
      <SectionLabel>On iPhone</SectionLabel>
      <Steps steps={STEPS} />
      <AppText variant="secondary">
        Wallet reports payments made by tapping in a shop. Add online ones with +.
      </AppText>
      <Button
        label="Open Shortcuts"
        onPress={() => systemUi.openUrl('shortcuts://').catch(() => showToast(NOT_INSTALLED))}
      />
    </>
  );
}
