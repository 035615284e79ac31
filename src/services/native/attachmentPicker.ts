import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { AttachmentPicker } from '../attachmentPicker';

// `types.images` would also offer HEIC, which the server refuses.
const IMAGE_TYPES =
  Platform.OS === 'ios'
    ? ['public.jpeg', 'public.png', 'org.webmproject.webp']
    : ['image/jpeg', 'image/png', 'image/webp'];

export const attachmentPicker: AttachmentPicker = {
  async pickFiles() {
    try {
      const files = await pick({
        type: [...IMAGE_TYPES, types.pdf],
        allowMultiSelection: true,
      });
      return files.map(({ uri, name, size }) => ({
        name: name ?? uri,
        sizeBytes: size,
        // The server generates the name and detects the type.
        formPart: { uri, name: 'file', type: 'application/octet-stream' },
      }));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
