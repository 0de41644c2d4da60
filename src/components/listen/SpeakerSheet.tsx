import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useServices } from '@/store/context';
import type { TranscriptSegment } from '@/types/meeting';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface Props {
  turn: TranscriptSegment;
  /** The speakers named so far. */
  known: string[];
  onClose(): void;
}

export function SpeakerSheet({ turn, known, onClose }: Props) {
  const { listen } = useServices();
  const [name, setName] = useState(turn.speaker);

  function save(speaker: string) {
    void listen.nameSpeaker(turn.startMs, speaker);
    onClose();
  }

  return (
    <Sheet title="Who is speaking?" onClose={onClose}>
      {!!turn.text && (
        <AppText variant="secondary" numberOfLines={3}>
          “{turn.text}”
        </AppText>
      )}
      {known.length > 0 && (
        <View style={styles.known}>
          {known.map((speaker) => (
            <Chip
              key={speaker}
              label={speaker}
              icon="person-outline"
              onPress={() => save(speaker)}
            />
          ))}
        </View>
      )}
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => save(name)}
        autoFocus={known.length === 0}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Button label="Save" onPress={() => save(name)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  known: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
