import { StyleSheet, View } from 'react-native';
import { faded } from '@/constants/colors';
import type { Look } from '@/constants/looks';
import { opacity, radius, size } from '@/constants/theme';
import { Icon } from './Icon';

export function IconTile({ icon, color }: Pick<Look, 'icon' | 'color'>) {
  return (
    <View style={[styles.tile, { backgroundColor: faded(color, opacity.tint) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
