import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { readRegion } from '@/phone/region';
import { registerWidgetTask, widget } from '@/phone/widget';
import { createMoonCache } from '@/services/moon/moonCache';
import { litPath, turnFor } from '@/services/moon/moonShape';
import { sheetNow } from '@/services/widget/widgetSheets';
import { iosTimeline } from '@/widget/iosTimeline';

const mockUpdateTimeline = jest.fn();

jest.mock('expo-widgets', () => ({
    createWidget: (name: string) => ({
        updateTimeline: (entries: unknown) => mockUpdateTimeline(name, entries),
    }),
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
    moon: createMoonCache(createMemoryStorage()),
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
    registerWidgetTask();
    const [[, provideTask]] = registerTask.mock.calls;
    await provideTask()({ widgetAction, ...WIDE });
}

afterEach(() => jest.useRealTimers());

if (Platform.OS === 'ios') {
    it('hands the timeline to the widget', async () => {
        await widget.refresh(situation);

        expect(mockUpdateTimeline).toHaveBeenCalledWith('DaySheetWidget', iosTimeline(situation));
    });

    it('registers no task', () => {
        registerWidgetTask();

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

        it('draws the day page’s moon', async () => {
            await refreshWith(WIDE);

            const day = situation.moon.day('2027-03-18', LONDON.zone);
            expect(drawn('svgString')).toEqual([expect.stringContaining(litPath(day))]);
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

        it('turns the page at midnight', async () => {
            await runTask('WIDGET_UPDATE', '2027-03-21T23:59Z');
            expect(drawn('text')).toContain('21');

            await runTask('WIDGET_UPDATE', '2027-03-22T00:00Z');
            expect(drawn('text')).toEqual(expect.arrayContaining(['22', 'Full moon today']));
        });

        it('turns the moon round once the phone is in Sydney', async () => {
            await runTask('WIDGET_UPDATE', '2027-03-18T09:00Z', {
                ...LONDON,
                zone: 'Australia/Sydney',
            });

            expect(drawn('svgString')).toEqual([expect.stringContaining(turnFor('south'))]);
        });

        it('draws nothing for a widget that was removed', async () => {
            await runTask('WIDGET_DELETED', '2027-03-18T09:00Z');

            expect(drawWidgetById).not.toHaveBeenCalled();
        });
    });
}
