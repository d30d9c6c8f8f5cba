import { readConfig } from './config';
import { exitWithError, serve } from './lifecycle';
import { openDatabase } from './repositories/postgres/database';
import { buildServer } from './server';
import { smtpMailer } from './smtpMailer';

async function main(): Promise<void> {
    const config = readConfig();
    const database = await openDatabase(config.DATABASE_URL).catch((error) =>
        exitWithError('Cannot open the database at DATABASE_URL.', error),
    );
    const server = await buildServer({
        repositories: database.repositories,
        mailer: smtpMailer(config.SMTP_URL, config.MAIL_FROM),
        clock: () => new Date(),
        authSecret: config.AUTH_SECRET,
        appDownloadUrl: config.APP_DOWNLOAD_URL,
        operator: { name: config.OPERATOR_NAME, email: config.OPERATOR_EMAIL },
        trustProxy: config.TRUST_PROXY,
        log: { level: 'info', stream: process.stdout },
    });
    await serve(server, database, { host: config.HOST, port: config.PORT });
}

main().catch((error) => exitWithError('The server cannot start.', error));
