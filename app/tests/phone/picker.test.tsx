import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '@/contexts/ServicesContext';
import '@/i18n';
import { AndroidPicker, IosPicker } from '@/phone/Picker';
import { allowLogged, logError } from '../support/errorLog';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const props = {
    title: 'When',
    firstDate: '1900-01-01',
    lastDate: '2027-03-18',
    locale: 'en-GB',
    uses24Hours: true,
    firstWeekday: 1,
    onPick: jest.fn(),
    onCancel: jest.fn(),
};

const wrapper = ({ children }) => (
    <ServicesContext value={{ logError }}>{children}</ServicesContext>
);
const wheels = () => screen.UNSAFE_getByType('DateTimePicker');
const androidOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];

it('gives back the date on the iOS wheels unshifted', () => {
    render(<IosPicker {...props} mode="date" value="1990-01-01" />);

    fireEvent(wheels(), 'valueChange', {}, new Date('1990-06-15T12:00:00Z'));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onPick).toHaveBeenCalledWith('1990-06-15');
});

it('gives back the time on the Android dial unshifted', () => {
    render(<AndroidPicker {...props} mode="time" value="09:00" />, { wrapper });

    androidOptions().onValueChange({}, new Date('2000-01-01T02:30:00Z'));

    expect(props.onPick).toHaveBeenCalledWith('02:30');
});

it('lets Android’s calendar go back past 1970', () => {
    render(<AndroidPicker {...props} mode="date" value="1990-01-01" />, { wrapper });

    expect(androidOptions().minimumDate.getUTCFullYear()).toBe(1900);
});

it.each([
    ['th-TH', '19 March 2027'],
    ['ar-SA', '19 March 2027'],
    ['es-US', 'March 19, 2027'],
])('has iOS wheels on a phone set to %s that read "%s"', (locale, date) => {
    render(<IosPicker {...props} locale={locale} mode="date" value="2027-03-19" />);

    const { value, locale: wheelLocale } = wheels().props;
    expect(value.toLocaleDateString(wheelLocale, { dateStyle: 'long', timeZone: 'UTC' })).toBe(
        date,
    );
});

it.each([
    ['en-US', true, /^15:05$/],
    ['de-DE', false, /^3:05\sPM$/],
])('keeps the clock of an iPhone set to %s with 24 hours %s', (locale, uses24Hours, time) => {
    render(
        <IosPicker
            {...props}
            locale={locale}
            uses24Hours={uses24Hours}
            mode="time"
            value="15:05"
        />,
    );

    const { value, locale: wheelLocale } = wheels().props;
    expect(value.toLocaleTimeString(wheelLocale, { timeStyle: 'short', timeZone: 'UTC' })).toMatch(
        time,
    );
});

it('starts the weeks of Android’s calendar on the region’s day', () => {
    render(<AndroidPicker {...props} firstWeekday={6} mode="date" value="1990-01-01" />, {
        wrapper,
    });

    expect(androidOptions().firstDayOfWeek).toBe(6);
});

it('closes when Android cannot show its dialog', () => {
    allowLogged(/Could not open the date or time picker/);
    render(<AndroidPicker {...props} mode="date" value="1990-01-01" />, { wrapper });

    androidOptions().onError(new Error('Tried to open a DatePicker dialog while not attached'));

    expect(props.onCancel).toHaveBeenCalled();
});
