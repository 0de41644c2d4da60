import { Platform } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { BackButton, Header } from '@/components/navigation/Header';
import { ReceiverGuide } from '@/components/spending/ReceiverGuide';
import { WalletGuide } from '@/components/spending/WalletGuide';
import { colors } from '@/constants/colors';
import { useServices } from '@/store/context';

export default function PaymentAutomationScreen() {
  const { paymentReceiver } = useServices().handsFree;
  return (
    <Screen>
      <Header title="Automation" status="Set it up once" leading={<BackButton />} trailing={null} />
      <ScreenBody>
        <AppText color={colors.textSoft}>
          Your phone can tell Starkept about each wallet payment as it happens. No bank is
          connected, and nothing leaves the phone.
        </AppText>
        {Platform.OS !== 'android' && <WalletGuide />}
        {paymentReceiver && <ReceiverGuide receiver={paymentReceiver} />}
      </ScreenBody>
    </Screen>
  );
}
