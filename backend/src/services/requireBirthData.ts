import type { Account } from '../entities/account';
import { Refusal } from './refusal';

export function requireBirthData({ birth, chart }: Account) {
    if (!birth || !chart) {
        throw new Refusal('birth_data_required', 'Add your birth date and place first.');
    }
    return { birth, chart };
}
