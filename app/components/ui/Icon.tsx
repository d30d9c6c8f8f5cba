import Feather from '@expo/vector-icons/Feather';
import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = 'muted', size = 18 }: Props) {
    return <Feather aria-hidden name={name} color={colors[color]} size={size} />;
}
