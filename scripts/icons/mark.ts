// The Phaseleaf mark as SVG: a sheet with a crescent, tearing away from its binding.
// Everything is drawn around the origin, in a field 100 units wide.
import palette from '../../app/theme/palette.json';

const PERFORATION = 'h2.125 a1.5 1.5 0 0 0 3 0 h2.125 '.repeat(8);
const SHEET = `M-29 -22 ${PERFORATION} V22 a7 7 0 0 1 -7 7 H-22 a7 7 0 0 1 -7 -7 Z`;
const PAD = 'M-29 -24 H29 V23 a7 7 0 0 1 -7 7 H-22 a7 7 0 0 1 -7 -7 Z';
const CRESCENT = 'M2.6 -12.9 A16.5 16.5 0 1 1 -15.4 11 A15.3 15.3 0 0 0 2.6 -12.9 Z';

/** The sheet still hangs by its top left corner. */
const TEAR = 'rotate(8 -29 -22)';

/** The hanging sheet pulls the mark's weight to the left. */
const BALANCE = 'translate(1.5 -0.5)';

function binding(fill: string, rivetFill: string): string {
    return `
        <rect x="-31" y="-33" width="62" height="11.5" rx="4" fill="${fill}" />
        <circle cx="-16" cy="-27.25" r="2" fill="${rivetFill}" />
        <circle cx="16" cy="-27.25" r="2" fill="${rivetFill}" />`;
}

function crescent(color: string): string {
    return `
        <path d="${CRESCENT}" fill="${color}"
            stroke="${color}" stroke-width="1.2" stroke-linejoin="round" />`;
}

export const nightSky = `
    <radialGradient id="glow" cx="0.2" cy="0" r="1.2">
        <stop stop-color="${palette.indigo}" stop-opacity="0.45" />
        <stop offset="1" stop-color="${palette.indigo}" stop-opacity="0" />
    </radialGradient>
    <rect x="-50" y="-50" width="100" height="100" fill="${palette.ground}" />
    <rect x="-50" y="-50" width="100" height="100" fill="url(#glow)" />`;

export function colorMark(scale: number): string {
    return `
        <linearGradient id="gold" x2="1" y2="0.6">
            <stop stop-color="${palette.goldLight}" />
            <stop offset="0.45" stop-color="${palette.gold}" />
            <stop offset="1" stop-color="${palette.goldDark}" />
        </linearGradient>
        <linearGradient id="paper" x2="0.7" y2="1.5">
            <stop offset="0.25" stop-color="${palette.moonLight}" />
            <stop offset="1" stop-color="${palette.moonEdge}" />
        </linearGradient>
        <filter id="lift" y="-50%" height="220%">
            <feDropShadow dx="0" dy="0.8" stdDeviation="1" flood-color="${palette.shade}" />
        </filter>
        <g transform="scale(${scale}) ${BALANCE}">
            <path d="${PAD}" fill="${palette.indigo}" opacity="0.5" />
            <path d="${PAD}" fill="${palette.lavender}" opacity="0.35" />
            <g filter="url(#lift)">
                <g transform="${TEAR}">
                    <path d="${SHEET}" fill="url(#paper)" />
                    ${crescent(palette.glow)}
                </g>
            </g>
            <g filter="url(#lift)">${binding('url(#gold)', palette.rivet)}</g>
        </g>`;
}

/** White on clear, for the places where Android keeps only the shape and tints it. */
export function silhouette(scale: number): string {
    return `
        <mask id="shape">
            <g transform="scale(${scale}) ${BALANCE}">
                <g transform="${TEAR}">
                    <path d="${SHEET}" fill="white" />
                    ${crescent('black')}
                </g>
                <g transform="translate(0 -2)">${binding('white', 'black')}</g>
            </g>
        </mask>
        <rect x="-50" y="-50" width="100" height="100" fill="white" mask="url(#shape)" />`;
}
