/** `unasked` means that the system has not yet shown its prompt. */
export type Permission = 'granted' | 'denied' | 'unasked';
