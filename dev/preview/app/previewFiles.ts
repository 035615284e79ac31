import type { FileStorage, ShareSheet } from '../../../src/services';
import { createFakeFiles } from '../../fakes/fakeFiles';

const STORAGE_KEY = 'files';

async function readFont(family: string): Promise<string> {
  const url = new URL(`../../../assets/fonts/${family}.ttf`, import.meta.url);
  const bytes = await (await fetch(url)).bytes();
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export const previewFiles: FileStorage = {
  ...createFakeFiles({
    read: () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
    write: (files) => localStorage.setItem(STORAGE_KEY, JSON.stringify(files)),
  }),
  readFont,
};

/** Downloads the file in place of the phone's share sheet. */
export const previewShareSheet: ShareSheet = {
  async shareFile({ name, content, encoding, mimeType }) {
    const link = document.createElement('a');
    link.download = name;
    link.href =
      encoding === 'base64'
        ? `data:${mimeType};base64,${content}`
        : `data:${mimeType},${encodeURIComponent(content)}`;
    link.click();
  },
};
