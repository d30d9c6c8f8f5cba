import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { createPreferences } from '@/services/diary/preferences';

it('does not take a failed read for an empty value', async () => {
    const storage = createMemoryStorage();
    await createPreferences(storage, 'ana').update((all) => ({ ...all, moonReminders: true }));
    const reopened = createPreferences(storage, 'ana');
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));
    await expect(reopened.load()).rejects.toThrow('Busy');

    await reopened.update((all) => ({ ...all, showPhoneEvents: false }));

    expect(reopened.get().moonReminders).toBe(true);
});
