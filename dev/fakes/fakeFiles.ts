import type { FileStorage, SharedFile } from '../../src/services';

/** Holds every file in one JSON value, which the preview keeps in the browser. */
interface FileStore {
  read(): Record<string, string>;
  write(files: Record<string, string>): void;
}

function createMemoryStore(): FileStore {
  let stored = {};
  return {
    read: () => stored,
    write(files) {
      stored = files;
    },
  };
}

/** Jest and the preview each replace `readFont`, since they read assets differently. */
export function createFakeFiles(store = createMemoryStore()) {
  const files: FileStorage = {
    readFont: (family) => Promise.reject(new Error(`No font ${family}`)),
    async readFile(name) {
      if (!(name in store.read())) {
        throw new Error(`File ${name} does not exist`);
      }
      return store.read()[name];
    },
    writeFile: async (name, content) =>
      store.write({ ...store.read(), [name]: content }),
    removeAllFiles: async () => store.write({}),
  };
  return { ...files, listNames: () => Object.keys(store.read()) };
}

export function createFakeShareSheet() {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file: SharedFile) {
      sharedFiles.push(file);
    },
  };
}
