import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import type { Mood } from '@/constants/looks';
import { size, space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { useHardwareBack } from '@/store/hardwareBack';
import { useModelAvailability } from '@/store/model';
import { useIsWiping } from '@/store/wipe';
import { Beacon } from '../beacon/Beacon';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Screen, ScreenBody } from '../common/Screen';
import { BackButton } from '../navigation/Header';
import { LocationChoices } from '../notes/LocationSettings';
import { Paywall } from './Paywall';
import { PermissionRows } from './PermissionRows';

function PhoneCheck() {
  const model = useModelAvailability();
  return (
    <>
      {model?.ok === false && (
        <Banner
          tone="waiting"
          title="Needs on-device intelligence"
          message={`${model.message} Without it there are no summaries or answers. Notes, transcripts, screenshots and search still work.`}
        />
      )}
      <PermissionRows />
    </>
  );
}

const STEPS: { title: string; words: string; mood?: Mood; Choices?: ComponentType }[] = [
  {
    title: 'A second brain\nthat stays yours',
    words:
      'No account and no server. Your notes are Markdown files on this phone, and Starkept sends nothing anywhere.',
    mood: 'resting',
  },
  {
    title: 'Say it once.\nAsk any time.',
    words:
      'Say “remember the gate code is 7781”. Ask for it later, by voice or text, and see the note that the answer came from.',
    mood: 'working',
  },
  {
    title: 'Listen takes\nthe notes',
    words:
      'Record a meeting or a lecture and follow the transcript live. Tell the others first that you are recording.',
    mood: 'listening',
  },
  {
    title: 'Where your notes live',
    words:
      'The app folder has no backup, and goes if you delete the app. Notes in a folder of your own stay where they are. You can change this later.',
    Choices: LocationChoices,
  },
  {
    title: 'Allow what you need',
    words: 'Skip any of these. Starkept asks when it first needs one.',
    Choices: PhoneCheck,
  },
];

export function Onboarding() {
  const { isOnboarded } = useServices();
  const isWiping = useIsWiping();
  const [place, setPlace] = useState(0);
  const goBack = () => setPlace(place - 1);
  useHardwareBack(goBack, place > 0);

  const step = STEPS[place];
  if (!step) return <Paywall onDone={() => void isOnboarded.set(true)} />;
  const { title, words, mood, Choices } = step;
  return (
    <Screen>
      <View style={styles.top}>
        {place > 0 && <BackButton onPress={goBack} />}
        <View style={styles.progress}>
          <ProgressBar
            label={`Step ${place + 1} of ${STEPS.length}`}
            fraction={(place + 1) / STEPS.length}
            color={colors.violetGlow}
          />
        </View>
      </View>
      <ScreenBody key={place} contentContainerStyle={!Choices && styles.card}>
        {mood && <Beacon mood={mood} size={size.beaconLarge} />}
        <AppText variant="display" role="heading" centered={!Choices}>
          {title}
        </AppText>
        <AppText color={colors.textSoft} centered={!Choices} style={styles.words}>
          {words}
        </AppText>
        {Choices && <Choices />}
      </ScreenBody>
      <Button
        label="Continue"
        busy={isWiping}
        onPress={() => setPlace(place + 1)}
        style={styles.next}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
  },
  progress: { flex: 1 },
  card: { alignItems: 'center', justifyContent: 'center', gap: space.md },
  words: { maxWidth: size.column, marginBottom: space.md },
  next: { margin: space.lg },
});
