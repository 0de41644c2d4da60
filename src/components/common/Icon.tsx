import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { size as sizes } from '@/constants/theme';

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

export function Icon({ name, color = colors.textSoft, size = sizes.icon }: Props) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
