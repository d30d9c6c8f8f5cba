import Feather from '@expo/vector-icons/Feather';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { NotoSerif_400Regular_Italic } from '@expo-google-fonts/noto-serif/400Regular_Italic';
import { NotoSerif_600SemiBold } from '@expo-google-fonts/noto-serif/600SemiBold';
import { NotoSerif_600SemiBold_Italic } from '@expo-google-fonts/noto-serif/600SemiBold_Italic';

/** Imported weight by weight, because a family's index would bundle all of its files. */
export const fontFiles = {
    ...Feather.font,
    Manrope_400Regular,
    Manrope_600SemiBold,
    NotoSerif_400Regular,
    NotoSerif_400Regular_Italic,
    NotoSerif_600SemiBold,
    NotoSerif_600SemiBold_Italic,
};
