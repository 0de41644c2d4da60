import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField(props: Props) {
  const clear = (
    <Touchable
      aria-label="Clear search"
      onPress={() => props.onChangeText('')}
      style={styles.clear}
    >
      <Icon name="close-circle" color={colors.textFaint} />
    </Touchable>
  );
  return (
    <TextField
      {...props}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={!!props.value && clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { alignItems: 'center' } });
