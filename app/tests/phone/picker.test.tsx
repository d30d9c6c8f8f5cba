import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/i18n';
import { AndroidPicker, IosPicker } from '@/phone/Picker';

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
    uses24Hours: true,
    onPick: jest.fn(),
    onCancel: jest.fn(),
};

const androidOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];

it('gives back the date on the iOS wheels unshifted', () => {
    render(<IosPicker {...props} mode="date" value="1990-01-01" />);

    fireEvent(
        screen.UNSAFE_getByType('DateTimePicker'),
        'valueChange',
        {},
        new Date('1990-06-15T12:00:00Z'),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onPick).toHaveBeenCalledWith('1990-06-15');
});

it('gives back the time on the Android dial unshifted', () => {
    render(<AndroidPicker {...props} mode="time" value="09:00" />);

    androidOptions().onValueChange({}, new Date('2000-01-01T02:30:00Z'));

    expect(props.onPick).toHaveBeenCalledWith('02:30');
});

it('lets Android’s calendar go back past 1970', () => {
    render(<AndroidPicker {...props} mode="date" value="1990-01-01" />);

    expect(androidOptions().minimumDate.getUTCFullYear()).toBe(1900);
});
