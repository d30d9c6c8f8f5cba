import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import { runInNewContext } from 'node:vm';
import { createMoonCache } from '@/services/moon/moonCache';
import { colors } from '@/theme';
import { IosSheet } from '@/widget/IosSheet';
import { iosTimeline, type IosSheetProps } from '@/widget/iosTimeline';

type View = { type: string; children?: unknown; systemName?: string; modifiers?: object[] };

const moon = createMoonCache();

function timelineFrom(date: string, zone = 'Europe/London') {
    const region = { zone, locale: 'en-GB', uses24Hours: true, firstWeekday: 1 };
    return iosTimeline({ now: new Date(`${date}T09:00Z`), region, moon });
}

const propsOn = (date: string, zone?: string) => timelineFrom(date, zone)[0].props;
const lastProps = () => timelineFrom('2027-03-18').slice(-1)[0].props;

/** Runs the layout as the extension does: from its source, with only @expo/ui's names in scope. */
function draw(props: Partial<IosSheetProps>, host: Partial<WidgetEnvironment> = {}): View[] {
    const jsx = (type: string, viewProps: object) => ({ type, ...viewProps });
    const layout = runInNewContext(`(${IosSheet})`, {
        ...Object.fromEntries(Object.keys(views).map((name) => [name, name])),
        ...modifiers,
        _jsx: jsx,
        _jsxs: jsx,
    });
    return flatten(layout(props, host));
}

function flatten(view: View): View[] {
    const children = view.type === 'Text' ? [] : [view.children ?? []].flat();
    return [view, ...(children as View[]).flatMap(flatten)];
}

const ofType = (type: string, drawn: View[]) => drawn.filter((view) => view.type === type);
const textsOf = (drawn: View[]) => ofType('Text', drawn).map((text) => text.children);
const modifiersOf = (drawn: View[]) => drawn.flatMap((view) => view.modifiers ?? []);

describe.each(['systemSmall', 'systemMedium'] as const)('the %s widget', (widgetFamily) => {
    it('draws the date, the countdown and the thought', () => {
        const props = propsOn('2027-03-18');

        expect(textsOf(draw(props, { widgetFamily }))).toEqual(
            expect.arrayContaining(['THURSDAY', '18', '4 days to full moon', props.sheet?.thought]),
        );
    });

    it('opens today’s sheet', () => {
        const [root] = draw(propsOn('2027-03-18'), { widgetFamily });

        expect(root.modifiers).toContainEqual(modifiers.widgetURL('phaseleaf://today'));
    });
});

describe('the moon', () => {
    const LIT = modifiers.foregroundStyle(colors.moonLight);
    const DARK = modifiers.foregroundStyle(colors.moonDark);

    it.each([
        ['waxing crescent', '2027-03-11', { left: DARK, middle: DARK, right: LIT }],
        ['waxing gibbous', '2027-03-18', { left: DARK, middle: LIT, right: LIT }],
        ['waning gibbous', '2027-03-26', { left: LIT, middle: LIT, right: DARK }],
        ['waning crescent', '2027-04-03', { left: LIT, middle: DARK, right: DARK }],
    ])('is lit as a %s on %s', (_, date, expected) => {
        const drawn = draw(propsOn(date));
        const shapes = [...ofType('Rectangle', drawn), ...ofType('Ellipse', drawn)];
        const [left, right, middle] = shapes.map((shape) => shape.modifiers?.[0]);

        expect({ left, middle, right }).toEqual(expected);
    });

    it.each(['fullColor', 'accented'] as const)('is upside down in Sydney when %s', (mode) => {
        const drawn = draw(propsOn('2027-03-11', 'Australia/Sydney'), {
            widgetRenderingMode: mode,
        });

        expect(modifiersOf(drawn)).toContainEqual(modifiers.rotationEffect(180));
    });

    it('is a symbol on a tinted home screen', () => {
        const drawn = draw(propsOn('2027-03-11'), { widgetRenderingMode: 'accented' });

        expect(ofType('Image', drawn)).toMatchObject([
            { systemName: 'moonphase.waxing.crescent.inverse' },
        ]);
    });
});

it('asks to open the app once the timeline has run out', () => {
    expect(textsOf(draw(lastProps()))).toEqual(['Open Phaseleaf to turn the page']);
});

it('draws a placeholder before it has any props', () => {
    expect(ofType('Image', draw({}))).toMatchObject([{ systemName: 'moon.stars.fill' }]);
});

it('is given only values that UserDefaults can store', () => {
    const props = timelineFrom('2027-03-18').map((entry) => entry.props);
    const withoutGaps = JSON.stringify(props, (_, value) => value ?? undefined);

    expect(props).toStrictEqual(JSON.parse(withoutGaps));
});
