import { emailField } from '@phaseleaf/contract';
import { domainToASCII, domainToUnicode } from 'node:url';
import { Refusal } from './refusal';

/** The spelling that is stored and mailed: post@müller.example is post@xn--mller-kva.example. */
export function asciiAddress(email: string): string {
    const [name, domain] = email.split('@');
    // A domain that has no such spelling comes back empty, and any other can come back too long.
    const { data, error } = emailField.safeParse(`${name}@${domainToASCII(domain)}`);
    if (error) throw new Refusal('invalid_request', error.issues[0].message);
    return data;
}

/** The spelling that people read. */
export function readableAddress(email: string): string {
    const [name, domain] = email.split('@');
    return `${name}@${domainToUnicode(domain) || domain}`;
}

/** Drops a +tag, since mail to every tag of an address lands in the same mailbox. */
export function mailboxOf(email: string): string {
    return email.replace(/\+[^@]*@/, '@');
}
