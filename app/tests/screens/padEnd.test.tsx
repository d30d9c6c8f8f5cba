import { act, screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';

async function openDay(date: string) {
    const phone = await openApp();
    await act(async () => phone.notifier.tap({ opens: { date } } as any));
}

it.each(['2019-05-04', '2028-03-19'])('says why the sheet of %s does not turn', async (date) => {
    await openDay(date);

    expect(screen.getByText(/over a year away, so its sheet does not turn/)).toBeOnTheScreen();
});

it('says on the last sheet that the pages end there', async () => {
    await openDay('2028-03-18');

    expect(screen.getByText(/and end here/)).toBeOnTheScreen();
});
