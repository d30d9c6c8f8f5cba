import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Files } from '@/services/ports/files';

// A shared file must outlive the share sheet, because the receiving app may read it later.
const sharedFolder = () => new Directory(Paths.cache, 'exports');

export const files: Files = {
    async share(name, json) {
        const file = new File(sharedFolder(), name);
        file.create({ intermediates: true, overwrite: true });
        file.write(json);
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async shareText(text) {
        await Share.share({ message: text });
    },
    async discardShared() {
        if (sharedFolder().exists) sharedFolder().delete();
    },
    // Any type of file, since mail and cloud apps often label JSON as something else.
    pick: async () => (await File.pickFileAsync({ mimeTypes: '*/*' })).result,
};
