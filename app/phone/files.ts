import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/services/backup/files';

export const files: Files = {
    async share(name, json) {
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        file.write(json);
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    // Any type of file, since mail and cloud apps often label JSON as something else.
    pick: async () => (await File.pickFileAsync({ mimeTypes: '*/*' })).result,
};
