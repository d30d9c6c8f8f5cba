import { ANA, BEN } from '../support/samples';
import { runScript } from '../support/serverProcess';
import { createTestApi } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();

const deleteAccount = (...args: string[]) =>
    runScript('delete-account', args, { DATABASE_URL: database.url, SMTP_URL: 'smtp://127.0.0.1' });

it('deletes only the account of an address, however that is spelt', async () => {
    const api = await createTestApi(database);
    const emails = [ANA, 'post@xn--mller-kva.example'];
    await Promise.all(emails.map((email) => api.signUp(email)));

    await deleteAccount('Post@Müller.example');

    const left = await database.repositories.accounts.findByEmails(emails);
    expect(left).toMatchObject([{ email: ANA }]);
});

it('says so when the address has no account', async () => {
    await expect(deleteAccount(BEN)).rejects.toThrow(`${BEN} has no account`);
});

it('says how to call it when no address is given', async () => {
    await expect(deleteAccount()).rejects.toThrow('Usage:');
});
