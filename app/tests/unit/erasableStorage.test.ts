import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { createErasableStorage } from '@/services/storage/erasableStorage';

it('refuses a late write under an erased prefix, and no other', async () => {
    const storage = createErasableStorage(createMemoryStorage());
    await storage.erase('user:ana:');

    await Promise.allSettled([
        storage.setItem('user:ana:entry:1', 'late'),
        storage.setItem('user:ben:entry:1', 'kept'),
    ]);

    expect(await storage.getAllKeys()).toEqual(['user:ben:entry:1']);
});
