import { AppRegistry, NativeModules, Platform } from 'react-native';
import { readRegion } from '@/phone/region';
import { registerWidgetTask, widget } from '@/phone/widget';
import { createMoonCache } from '@/services/moon/moonCache';
import { sheetNow } from '@/services/widget/widgetSheets';
import { allowLogged, logError, loggedErrors } from '../support/errorLog';

const mockUpdateTimeline = jest.fn();

jest.mock('expo-widgets', () => ({
    createWidget: () => ({ updateTimeline: (entries: unknown) => mockUpdateTimeline(entries) }),
}));
// Only the native side is replaced, so that the library's own code builds the views.
jest.mock('react-native-android-widget', () => {
    jest.requireActual('react-native').NativeModules.AndroidWidget = {
        getWidgetInfo: jest.fn(),
        drawWidgetById: jest.fn(),
    };
    return jest.requireActual('react-native-android-widget');
});
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/phone/region');

type View = { props: Record<string, unknown>; children: View[] };

const LONDON = { zone: 'Europe/London', locale: 'en-GB', uses24Hours: true, firstWeekday: 1 };
const WIDE = { widgetId: 1, width: 340, height: 180 };
const NARROW = { widgetId: 2, width: 160, height: 180 };

const situation = {
    now: new Date('2027-03-18T09:00Z'),
    region: LONDON,
    moon: createMoonCache(),
};
const sheet = sheetNow(situation);
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget as Record<string, jest.Mock>;

const flatten = (view: View): View[] => [view, ...view.children.flatMap(flatten)];
const lastDrawn = (): View => drawWidgetById.mock.lastCall[0].light;
const drawn = (prop: string) => flatten(lastDrawn()).flatMap(({ props }) => props[prop] ?? []);

async function refreshWith(...widgets: object[]) {
    getWidgetInfo.mockResolvedValue(widgets);
    await widget.refresh(situation);
}

async function runTask(widgetAction: string, moment: string, region = LONDON) {
    jest.useFakeTimers({ now: new Date(moment) });
    jest.mocked(readRegion).mockReturnValue(region);
    registerWidgetTask(logError);
    const [[, provideTask]] = registerTask.mock.calls;
    await provideTask()({ widgetAction, ...WIDE });
}

afterEach(() => jest.useRealTimers());

if (Platform.OS === 'ios') {
    it('gives the widget tomorrow’s sheet from midnight', async () => {
        await widget.refresh(situation);

        const [, tomorrow] = mockUpdateTimeline.mock.lastCall[0];
        expect(tomorrow).toMatchObject({
            date: new Date('2027-03-19T00:00Z'),
            props: { sheet: { weekday: 'Friday', dayNumber: '19' } },
        });
    });

    it('registers no task', () => {
        registerWidgetTask(logError);

        expect(registerTask).not.toHaveBeenCalled();
    });
}

if (Platform.OS === 'android') {
    describe('a refresh', () => {
        it('draws the whole sheet on a wide widget', async () => {
            await refreshWith(WIDE);

            expect(drawn('text')).toEqual([
                'THURSDAY',
                '18',
                'March 2027',
                'Waxing gibbous',
                '4 days to full moon',
                sheet.thought,
            ]);
        });

        it('leaves out the month and the phase’s name on a narrow one', async () => {
            await refreshWith(NARROW);

            expect(drawn('text')).toEqual(['THURSDAY', '18', '4 days to full moon', sheet.thought]);
        });

        it.each([WIDE, NARROW])('draws one moon on a widget $width wide', async (size) => {
            await refreshWith(size);

            expect(drawn('svgString')).toHaveLength(1);
        });

        it('makes the sheet one labelled link to today', async () => {
            await refreshWith(WIDE);

            expect(lastDrawn().props).toMatchObject({
                clickAction: 'OPEN_URI',
                clickActionData: { uri: 'phaseleaf://today' },
                accessibilityLabel: sheet.spoken,
            });
        });

        it('reaches every widget on the home screen', async () => {
            await refreshWith(WIDE, NARROW);

            expect(drawWidgetById.mock.calls.map(([, , id]) => id)).toEqual([1, 2]);
        });
    });

    describe('the background task', () => {
        it('draws a widget that is added before the app has ever run', async () => {
            await runTask('WIDGET_ADDED', '2027-03-19T12:00Z');

            expect(drawn('text')).toContain('19');
        });

        it.each([
            ['2027-03-21T23:59Z', '21'],
            ['2027-03-22T00:00Z', '22'],
        ])('at %s, shows day %s', async (moment, dayNumber) => {
            await runTask('WIDGET_UPDATE', moment);

            expect(drawn('text')).toContain(dayNumber);
        });

        it('draws today again after a restart of the phone has left the widget blank', async () => {
            await runTask('WIDGET_UPDATE', '2027-03-18T00:00Z');
            await runTask('WIDGET_UPDATE', '2027-03-18T09:00Z');

            expect(drawWidgetById).toHaveBeenCalledTimes(2);
        });

        it('shows Sydney’s date once the phone is there', async () => {
            const sydney = { ...LONDON, zone: 'Australia/Sydney' };

            await runTask('WIDGET_UPDATE', '2027-03-18T15:00Z', sydney);

            expect(drawn('text')).toContain('19');
        });

        it('logs a sheet that it cannot draw', async () => {
            allowLogged(/Could not draw the widget/);
            drawWidgetById.mockImplementationOnce(() => {
                throw new Error('Exception in HostFunction');
            });

            await runTask('WIDGET_UPDATE', '2027-03-18T09:00Z');

            expect(loggedErrors()).toHaveLength(1);
        });

        it('draws nothing for a widget that was removed', async () => {
            await runTask('WIDGET_DELETED', '2027-03-18T09:00Z');

            expect(drawWidgetById).not.toHaveBeenCalled();
        });
    });
}
