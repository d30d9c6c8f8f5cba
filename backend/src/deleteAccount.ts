// For the operator, when someone asks by mail to have their account deleted.
import { emailField } from '@phaseleaf/contract';
import { readConfig } from './config';
import { exitWithError } from './lifecycle';
import { openDatabase } from './repositories/postgres/database';
import { asciiAddress } from './services/emailAddress';

async function deleteAccount(typed: string | undefined): Promise<void> {
    const email = emailField.safeParse(typed).data;
    if (!email) throw new Error('Usage: npm run delete-account -w backend -- name@example.com');

    const { repositories, close } = await openDatabase(readConfig().DATABASE_URL);
    try {
        const [account] = await repositories.accounts.findByEmails([asciiAddress(email)]);
        if (!account) throw new Error(`${email} has no account.`);
        await repositories.accounts.remove(account);
        console.log(`Deleted the account of ${email}.`);
    } finally {
        await close();
    }
}

deleteAccount(process.argv[2]).catch((error) => exitWithError('Nothing was deleted.', error));
