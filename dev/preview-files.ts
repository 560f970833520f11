import { FileTooLargeError, type Files } from '@/services/files';

async function openDocumentDirectory(): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle('documents', { create: true });
}

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Sharing downloads the file, picking opens the file chooser, and documents live in OPFS. */
export const previewFiles: Files = {
  async shareFile({ name, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content]));
    link.download = name;
    link.click();
  },

  // The browser releases object URLs when the page closes.
  async deleteSharedFiles() {},

  async pickTextFile(maxSizeBytes) {
    const file = await openFileChooser();
    if (!file) return null;
    if (file.size > maxSizeBytes) throw new FileTooLargeError(file.size, maxSizeBytes);
    return file.text();
  },

  async listDocumentNames() {
    const directory = await openDocumentDirectory();
    return Array.fromAsync(directory.keys());
  },

  async readDocument(name) {
    const directory = await openDocumentDirectory();
    const handle = await directory.getFileHandle(name);
    return (await handle.getFile()).text();
  },

  async writeDocument(name, content) {
    const directory = await openDocumentDirectory();
    const handle = await directory.getFileHandle(name, { create: true });
    await new Blob([content]).stream().pipeTo(await handle.createWritable());
  },

  async deleteDocument(name) {
    const directory = await openDocumentDirectory();
    const names = await previewFiles.listDocumentNames();
    if (names.includes(name)) await directory.removeEntry(name);
  },
};
