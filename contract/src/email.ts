import { z } from 'zod';

const BAD_EMAIL = 'That does not look like an e-mail address.';
const ACCENTED_NAME = 'We can only mail an address whose letters before the @ are A to Z.';

/** A dot-separated part of what stands before the @, with every sign that RFC 5322 allows there. */
const NAME_PART = /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+$/;

/** In any script, as in müller.example, or in its ASCII spelling, xn--mller-kva.example. */
const DOMAIN = /^([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+([\p{L}\p{M}]{2,}|xn--[a-z0-9-]+)$/u;

/** Undoes what keyboards and pasting do to an address. */
function tidy(typed: string): string {
    const text = typed
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim()
        .toLowerCase();
    const withoutName = text.match(/^[^<]*<([^<>]*)>$/)?.[1] ?? text;
    return withoutName.replace(/^mailto:/, '').replace(/’/g, "'");
}

function isAddress(text: string): boolean {
    const parts = text.split('@');
    if (parts.length !== 2) return false;
    const [name, domain] = parts;
    return name.split('.').every((part) => NAME_PART.test(part)) && DOMAIN.test(domain);
}

/** Many mail servers turn such an address away. */
function hasAccentedName(text: string): boolean {
    return /(?![a-z])\p{L}.*@/u.test(text);
}

export const emailField = z
    .string(BAD_EMAIL)
    .overwrite(tidy)
    .max(254, { error: BAD_EMAIL, abort: true })
    .refine((text) => !hasAccentedName(text), ACCENTED_NAME)
    .refine(isAddress, BAD_EMAIL);
