import { FileTooLargeError, type Files } from '@/services/files';

export class FakeFiles implements Files {
  sharedFiles = [];
  documents = new Map();
  /** What the driver picks next, as `{ content, sizeBytes? }`. Null cancels the picker. */
  pickedFile = null;

  async shareFile(file) {
    this.sharedFiles.push(file);
  }

  async deleteSharedFiles() {
    this.sharedFiles = [];
  }

  async pickTextFile(maxSizeBytes) {
    if (!this.pickedFile) return null;
    const { content, sizeBytes = content.length } = this.pickedFile;
    if (sizeBytes > maxSizeBytes) throw new FileTooLargeError(sizeBytes, maxSizeBytes);
    return content;
  }

  async listDocumentNames() {
    return [...this.documents.keys()];
  }

  async readDocument(name) {
    return this.documents.get(name);
  }

  async writeDocument(name, content) {
    this.documents.set(name, content);
  }

  async deleteDocument(name) {
    this.documents.delete(name);
  }
}
