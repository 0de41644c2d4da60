import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

/** For a FlatList, which draws every row when the edge of its window falls in a `gap`. */
export const RowGap = () => <View style={styles.gap} />;

const styles = StyleSheet.create({ gap: { height: space.sm } });
