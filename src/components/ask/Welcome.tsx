import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { NEEDS_MODEL } from '@/services/ask/wording';
import { useLive } from '@/store/live';
import { useModelAvailability } from '@/store/model';
import { Beacon } from '../beacon/Beacon';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ScreenBody } from '../common/Screen';
import { SectionLabel } from '../common/SectionLabel';

interface Props {
  isListening: boolean;
  /** The id of the one note that questions are about. */
  aboutNoteId?: string;
  onAsk(question: string): void;
}

/** Ask before its first question. */
export function Welcome({ isListening, aboutNoteId, onAsk }: Props) {
  const model = useModelAvailability();
  const { data: suggestions = [] } = useLive(
    ['suggestions', aboutNoteId],
    ({ ask }) => ask.suggest(aboutNoteId),
    { follows: 'index' },
  );
  return (
    <ScreenBody>
      {model && !model.ok && (
        <Banner
          title={NEEDS_MODEL}
          message={`${model.message} Ask still finds the sentences that match.`}
        />
      )}
      <View style={styles.middle}>
        <Beacon mood={isListening ? 'listening' : 'resting'} size={size.beaconSmall + space.xxl} />
        <AppText variant="heading" centered>
          Ask about {aboutNoteId ? 'this note' : 'anything you kept'}
        </AppText>
        <AppText color={colors.textSoft} centered style={styles.message}>
          Every answer shows its source. Start with “remember” to keep a fact.
        </AppText>
      </View>
      {suggestions.length > 0 && <SectionLabel>From your notes</SectionLabel>}
      {suggestions.map((question) => (
        <Card key={question} onPress={() => onAsk(question)} style={styles.suggestion}>
          <Icon name="sparkles-outline" color={colors.violetText} size={size.iconSmall} />
          <AppText style={styles.question}>{question}</AppText>
        </Card>
      ))}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingBottom: space.md,
  },
  message: { maxWidth: size.column },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  question: { flex: 1 },
});
