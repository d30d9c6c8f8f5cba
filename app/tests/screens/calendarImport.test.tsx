import { addDays } from '@phaseleaf/astro';
import { screen } from '@testing-library/react-native';
import { writeBackup } from '@/services/backup/backupFile';
import { collectWriting } from '@/services/backup/transfer';
import { createCalendarPhone, eventTitles, hourOn } from '../support/calendarPhone';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { createPhone } from '../support/phone';
import { anAppointment, fileOf } from '../support/records';
import { tap } from '../support/user';

let oldPhone: Awaited<ReturnType<typeof createCalendarPhone>>;
let newPhone: Awaited<ReturnType<typeof createPhone>>;

const exportFile = async () => fileOf(writeBackup(await collectWriting(oldPhone.diary)));

async function importFile(file) {
    await newPhone.launch('/settings');
    newPhone.files.pick.mockResolvedValue(file);
    await tap(/^Import/);
    await tap('Back');
}

beforeEach(async () => {
    newPhone = await createPhone();
    oldPhone = await createCalendarPhone();
});

it('keeps everywhere a title that was changed after the export', async () => {
    const flight = anAppointment({ title: 'Flight 12' });
    await oldPhone.save(flight);
    const file = await exportFile();
    await oldPhone.save({ ...flight, title: 'Flight 99' });

    await importFile(file);
    await oldPhone.foreground();

    expect(screen.getByText(/^Flight/)).toHaveTextContent('Flight 99');
    expect(eventTitles()).toEqual(['Flight 99']);
    expect(oldPhone.entry(flight.id).title).toBe('Flight 99');
});

it('has 20 events for 20 appointments that were imported before the calendar arrived', async () => {
    const appointments = Array.from({ length: 20 }, (_, week) =>
        anAppointment({ span: hourOn(addDays('2027-06-01', 7 * week)) }),
    );
    await oldPhone.save(...appointments);
    const arrive = systemCalendar.holdBack();
    await importFile(await exportFile());

    arrive();
    await newPhone.foreground();

    expect(systemCalendar.events()).toHaveLength(20);
});
