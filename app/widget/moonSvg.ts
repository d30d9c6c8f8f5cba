import { litPath, MOON_BOX, rotationFor } from '@/services/moon/moonShape';
import type { WidgetMoon } from '@/services/widget/widgetSheets';
import { colors } from '@/theme';

const RADIUS = MOON_BOX / 2;

export function moonSvg(moon: WidgetMoon): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MOON_BOX} ${MOON_BOX}">
        <defs>
            <radialGradient id="face" gradientUnits="userSpaceOnUse" cx="62" cy="36" r="72">
                <stop offset="0" stop-color="${colors.moonLight}"/>
                <stop offset="1" stop-color="${colors.moonEdge}"/>
            </radialGradient>
        </defs>
        <circle cx="${RADIUS}" cy="${RADIUS}" r="${RADIUS - 1}" fill="${colors.moonDark}"
            stroke="${colors.fieldEdge}" stroke-width="2"/>
        <path d="${litPath(moon)}" transform="${rotationFor(moon.hemisphere)}" fill="url(#face)"/>
    </svg>`;
}
