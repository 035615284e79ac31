import {
  type Attachment,
  createAuthorizationHeader,
  UNREACHABLE_ERROR,
} from '../../../api';
import type { AppThunk } from '../../../store';
import { TRANSFER_TIMEOUT_MS } from './limits';

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Downloads outside RTK Query, whose responses are stored on the device. */
export function shareAttachment(
  { id, name, contentType }: Attachment,
  signal: AbortSignal
): AppThunk {
  return async (_dispatch, _getState, context) => {
    const response = await context.httpClient
      .get<Blob>(`/v1/attachments/${id}`, {
        headers: createAuthorizationHeader(context.sessionTokens.getToken()),
        responseType: 'blob',
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
      })
      .catch(() => Promise.reject(UNREACHABLE_ERROR));
    if (response.status !== 200) {
      throw new Error(`Attachment has status ${response.status}, expected 200`);
    }
    await context.services.shareSheet.shareFile({
      name,
      content: await readBase64(response.data),
      encoding: 'base64',
      mimeType: contentType,
    });
  };
}
