import type { Article, Operator } from '@phaseleaf/contract';

export function deletionArticle({ name = 'us', email }: Operator): Article {
    const contact = email ?? 'the contact address on Phaseleaf’s page in your app store';

    return {
        title: 'Delete your account',
        sections: [
            {
                heading: 'In the app',
                text: 'Sign in on any phone, open Settings and choose Delete account. It takes effect at once.',
            },
            {
                heading: 'Without the app',
                text: `Write to ${name} at ${contact}, and give the e-mail address that you sign in with. We will write to that address to check that the request is yours, and delete the account when you confirm.`,
            },
            {
                heading: 'What is deleted',
                text: 'Your e-mail address, birth data, sign-ins, purchases, friends, invites, readings and questions to Ask. This cannot be undone.',
            },
            {
                heading: 'What stays',
                text: 'The counts that prevent abuse stay for up to 30 days, with only a scrambled form of your address. A copy of the server’s data can remain in our backups until they are replaced. Your writing is only on your phone: deleting the account in the app removes it, and so does removing the app. A plan keeps renewing until you cancel it in your app store.',
            },
        ],
    };
}
