import { STORE } from '@/constants/store';
import { useServices } from '@/store/context';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SectionLabel } from '../common/SectionLabel';
import { Sheet } from '../common/Sheet';

export function TermsSheet({ onClose }: { onClose(): void }) {
  const { systemUi } = useServices().device;
  return (
    <Sheet title="Terms and privacy" onClose={onClose}>
      <SectionLabel>Your subscription</SectionLabel>
      <AppText>
        You pay through {STORE.name}, once any free trial has ended. The plan renews unless you
        cancel it there at least 24 hours before it runs out. Without one you can still read, search
        and export your notes.
      </AppText>
      <SectionLabel>Your privacy</SectionLabel>
      <AppText>
        Starkept has no account, server, ads or tracking. Notes, recordings and screenshots stay on
        this phone, unless you share them or keep your notes in a synced folder.
      </AppText>
      <Button
        label="Read the store’s terms"
        tone="quiet"
        icon="open-outline"
        onPress={() => systemUi.openUrl(STORE.terms)}
      />
    </Sheet>
  );
}
