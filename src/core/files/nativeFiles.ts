import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import Share from 'react-native-share';

import type {Files} from './Files';

/** Installed as a global by the expo package, which does not declare it. */
declare const TextDecoder: new () => {decode(bytes: Uint8Array): string};

export const nativeFiles: Files = {
  async pickFile(mimeTypes) {
    const {assets} = await getDocumentAsync({type: mimeTypes, copyToCacheDirectory: true});
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },

  async shareText({title, text}) {
    await Share.open({title, subject: title, message: text, failOnCancel: false});
  },

  async shareFile({name, mimeType, content}) {
    const file = new File(Paths.cache, name);
    file.create({overwrite: true});
    file.write(content);
    await Share.open({url: file.uri, type: mimeType, failOnCancel: false});
  },
};
