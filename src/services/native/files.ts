import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  readFile,
  readFileAssets,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { FileStorage, SharedFile, ShareSheet } from '../types';

const SAVED_DIRECTORY = `${DocumentDirectoryPath}/saved`;
// On Android, react-native-share's FileProvider exposes only the cache.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

async function writeToDirectory(
  directory: string,
  { name, content, encoding }: Omit<SharedFile, 'mimeType'>
): Promise<string> {
  const path = `${directory}/${name}`;
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  await writeFile(path, content, encoding);
  return path;
}

export const files: FileStorage = {
  readFont: (family) =>
    Platform.OS === 'android'
      ? readFileAssets(`fonts/${family}.ttf`, 'base64')
      : readFile(`${MainBundlePath}/fonts/${family}.ttf`, 'base64'),

  readFile: (name) => readFile(`${SAVED_DIRECTORY}/${name}`, 'base64'),

  async writeFile(name, content) {
    await writeToDirectory(SAVED_DIRECTORY, {
      name,
      content,
      encoding: 'base64',
    });
  },

  async removeAllFiles() {
    for (const directory of [SAVED_DIRECTORY, SHARED_DIRECTORY]) {
      if (await exists(directory)) {
        await unlink(directory);
      }
    }
  },
};

export const shareSheet: ShareSheet = {
  async shareFile(file) {
    const path = await writeToDirectory(SHARED_DIRECTORY, file);
    await Share.open({
      url: `file://${path}`,
      type: file.mimeType,
      failOnCancel: false,
      showAppsToView: true,
    });
  },
};
