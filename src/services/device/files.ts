import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FileTooLargeError, type Files } from '../files';

const SHARE_OPTIONS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

const SHARED_FILE_NAME = /^netlane-.*\.(json|csv)$/;

export const deviceFiles: Files = {
  async shareFile({ name, content, type }) {
    const file = new File(Paths.cache, name);
    file.write(content);
    await shareAsync(file.uri, SHARE_OPTIONS[type]);
  },

  async deleteSharedFiles() {
    for (const entry of Paths.cache.list()) {
      if (SHARED_FILE_NAME.test(entry.name)) entry.delete();
    }
  },

  async pickTextFile(maxSizeBytes) {
    // A .json file can arrive as application/octet-stream, which a JSON filter would disable.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;

    const cachedCopy = new File(assets[0].uri);
    try {
      if (cachedCopy.size > maxSizeBytes)
        throw new FileTooLargeError(cachedCopy.size, maxSizeBytes);
      return await cachedCopy.text();
    } finally {
      cachedCopy.delete();
    }
  },

  listDocumentNames: async () => Paths.document.list().map((entry) => entry.name),
  readDocument: (name) => new File(Paths.document, name).text(),
  writeDocument: async (name, content) => new File(Paths.document, name).write(content),

  async deleteDocument(name) {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  },
};
