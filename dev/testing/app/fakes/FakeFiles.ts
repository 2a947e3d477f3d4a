import type {Files, GeneratedFile, PickedFile} from '@core/files';

export class FakeFiles implements Files {
  /** The result of pickFile. Null simulates cancellation. */
  pickedFile: PickedFile | null = null;
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: GeneratedFile[] = [];

  async pickFile() {
    return this.pickedFile;
  }

  async shareText({text}: {text: string}) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: GeneratedFile) {
    this.sharedFiles.push(file);
  }

  setPickedFile(name: string, content: string): void {
    const sizeBytes = new TextEncoder().encode(content).length;
    this.pickedFile = {name, sizeBytes, readText: async () => content};
  }
}
