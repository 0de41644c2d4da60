import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import type { HandsFree } from '@/services/handsFree';
import { useServices } from '@/store/context';
import { useSubscribersOnly } from '@/store/navigation';
import { reportFailure, showToast } from '@/store/toasts';
import { AppText } from '../common/AppText';
import { ListRow, SwitchRow } from '../common/ListRow';
import { SectionLabel } from '../common/SectionLabel';
import { Steps } from './Steps';

const STEPS = [
  'Turn on “Accept payments” below.',
  'In Tasker or MacroDroid, add a rule that runs when your wallet app shows a notification.',
  'Give it a Send Intent action, aimed at a broadcast receiver, with the action, package and class below.',
  'Add the text extras “token”, “merchant” (the notification’s title) and “amount” (only the sum from its text).',
];

export function ReceiverGuide({
  receiver,
}: {
  receiver: NonNullable<HandsFree['paymentReceiver']>;
}) {
  const { systemUi } = useServices().device;
  const token = useStore(receiver.token);
  const turnOn = useSubscribersOnly()(() => receiver.turnOn().then(reportFailure));
  const { action, packageName, className } = receiver.address;

  async function copy(label: string, value: string) {
    await systemUi.copyText(value);
    showToast({ text: `${label} copied` });
  }

  return (
    <>
      <SectionLabel>On Android</SectionLabel>
      <Steps steps={STEPS} />
      <SwitchRow
        icon="wallet-outline"
        color={colors.green}
        title="Accept payments"
        detail="Only from apps that have your token"
        isOn={token !== null}
        onChange={(isOn) => (isOn ? turnOn() : receiver.turnOff().then(reportFailure))}
      />
      {token !== null && (
        <>
          {Object.entries({
            Action: action,
            Package: packageName,
            Class: className,
            Token: token,
          }).map(([label, value]) => (
            <ListRow
              key={label}
              icon="copy-outline"
              title={label}
              detail={value}
              onPress={() => copy(label, value)}
            />
          ))}
          <AppText variant="secondary">
            Tap to copy. Turning this off and on again makes a new token.
          </AppText>
        </>
      )}
    </>
  );
}
