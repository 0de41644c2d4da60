import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { useModelAvailability } from '@/store/model';
import { Beacon } from '../beacon/Beacon';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const PITCHES = {
  withModel: {
    headline: 'Keep everything.\nAsk anything.',
    promises: ['Meetings written up for you', 'Answers that show their source'],
  },
  withoutModel: {
    headline: 'Keep everything.\nFind anything.',
    promises: ['Meetings recorded and transcribed', 'Search every note and screenshot'],
  },
};

const ICONS = ['mic-outline', 'sparkles-outline'] as const;

/** Promises only what this phone can do. */
export function PaywallPitch({ isCompact }: { isCompact: boolean }) {
  const model = useModelAvailability();
  if (!model) return <View style={styles.pitch} />;
  const { headline, promises } = model.ok ? PITCHES.withModel : PITCHES.withoutModel;
  return (
    <View style={styles.pitch}>
      <View style={styles.top}>
        <Beacon size={isCompact ? size.beaconSmall : size.beaconLarge} />
        <AppText variant="display" role="heading" centered>
          {headline}
        </AppText>
      </View>
      {[...promises, 'Your notes stay on this phone'].map((promise, place) => (
        <View key={promise} style={styles.promise}>
          <Icon name={ICONS[place] ?? 'lock-closed-outline'} color={colors.cyan} />
          <AppText color={colors.textSoft} style={styles.words}>
            {promise}
          </AppText>
        </View>
      ))}
      {!model.ok && (
        <AppText variant="secondary" style={styles.promise}>
          Summaries and answers need on-device intelligence. {model.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    alignSelf: 'center',
    maxWidth: '100%',
    justifyContent: 'center',
    gap: space.sm,
    marginBottom: space.md,
  },
  top: { alignItems: 'center', gap: space.xs, marginBottom: space.sm },
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
  },
  words: { flexShrink: 1 },
});
