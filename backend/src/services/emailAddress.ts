/** Drops a +tag, since mail to every tag of an address lands in the same mailbox. */
export function mailboxOf(email: string): string {
    return email.replace(/\+[^@]*@/, '@');
}
