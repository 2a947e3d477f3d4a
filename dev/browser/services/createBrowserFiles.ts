import type {Files, GeneratedFile, PickedFile} from '@core/files';

import type {SystemRequest} from './previewProtocol';

export function createBrowserFiles(onSystemRequest: (request: SystemRequest) => void): Files {
  return {
    pickFile,
    shareText: async ({text}) => onSystemRequest({type: 'shareText', value: text}),
    shareFile: downloadFile,
  };
}

function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? {name: file.name, sizeBytes: file.size, readText: () => file.text()} : null);
    });
    input.click();
  });
}

async function downloadFile({name, mimeType, content}: GeneratedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new File([content], name, {type: mimeType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
