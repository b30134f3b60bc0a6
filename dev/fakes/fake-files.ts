import type { Files, PickedFile, SharedFile } from '../../apps/mobile/src/services/files';

export class FakeFiles implements Files {
  /** The result of `pickFile`. Null is a cancelled picker. */
  pickedFile: PickedFile | null = null;
  readonly sharedFiles: SharedFile[] = [];

  setPickedFile(name: string, text: string): void {
    const bytes = new TextEncoder().encode(text);
    this.pickedFile = { name, byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
  }

  pickFile(): Promise<PickedFile | null> {
    return Promise.resolve(this.pickedFile);
  }

  shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }
}
