import type { Sign } from '@phaseleaf/astro';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';

const ring = (x: number, y: number, r: number) =>
    `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const LETTER_M = 'M2 5c1.5 0 2 1 2 3v9M4 8a2.5 3 0 0 1 5 0v9M9 8a2.5 3 0 0 1 5 0';

/** Strokes in a square of 24, as the icons are. */
const STROKES: Record<Sign, string> = {
    Aries: 'M12 21V12C12 7 10 3.5 6.5 3.5A3.4 3.4 0 0 0 5 10M12 12c0-5 2-8.5 5.5-8.5A3.4 3.4 0 0 1 19 10',
    Taurus: `${ring(12, 15, 6)}M4 3c4 0 3 6 8 6s4-6 8-6`,
    Gemini: 'M4 4q8 4 16 0M4 20q8-4 16 0M9 5.8v12.4M15 5.8v12.4',
    Cancer: `${ring(6.5, 10, 3)}${ring(17.5, 14, 3)}M4.5 7.8C9 4 16 4 21 7.5M19.5 16.2C15 20 8 20 3 16.5`,
    Leo: `${ring(6.5, 14, 3)}M9.3 13C7 7 9 3 13 3s5 4 3.5 8c-2 5-2.5 9 1 9 1.2 0 2-.6 2.5-1.5`,
    Virgo: `${LETTER_M}v7c0 3 2 5 5 6M14 11.5c3-4 7-1 5.5 3-1 3-4 5-7.5 6`,
    Libra: 'M3 20h18M3 15h6v-1.5a5 5 0 1 1 6 0V15h6',
    Scorpio: `${LETTER_M}v8c0 2 1 3 3 3h5M19.5 16.5 22 19l-2.5 2.5`,
    Sagittarius: 'M4 20 20 4M12 4h8v8M6.5 11.5l6 6',
    Capricorn:
        'M3 5c3 0 3.5 5 4 9 .5-5 1.5-9 3.5-9 2.5 0 1.5 8 3.5 12a3.3 3.3 0 1 0-.3-2c-.7 3-1.7 5.5-4.7 5.5',
    Aquarius: 'M3 10l3-3 3 3 3-3 3 3 3-3 3 3M3 17l3-3 3 3 3-3 3 3 3-3 3 3',
    Pisces: 'M5 3c5 4 5 14 0 18M19 3c-5 4-5 14 0 18M4 12h16',
};

type Props = { sign: Sign; size: number };

export function SignMark({ sign, size }: Props) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
            <Path
                d={STROKES[sign]}
                fill="none"
                stroke={colors.gold}
                strokeWidth={1.2}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
