import type { AttachmentPicker } from '../../../src/services';

/** Opens the browser's file chooser in place of the phone's. */
export const previewAttachmentPicker: AttachmentPicker = {
  pickFiles: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          Array.from(input.files ?? [], (file) => ({
            name: file.name,
            sizeBytes: file.size,
            formPart: file,
          }))
        );
      input.click();
    }),
};
