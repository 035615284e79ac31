import { api, type Statement } from '../../../api';
import type { AppThunk } from '../../../store';
import type { DayRange } from '../../../utils';
import type { BuildOptions } from '../types';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

interface Downloads {
  '/v1/statement': Statement;
  '/v1/statement/csv': string;
}

// A mutation, because the generated queries would keep each statement in the
// stored cache, and cannot report progress.
const statementApi = api.injectEndpoints({
  endpoints: (build) => ({
    downloadStatement: build.mutation<
      unknown,
      { url: keyof Downloads; range: DayRange } & BuildOptions
    >({
      query: ({ url, range, onProgress }) => ({
        url,
        params: { ...range },
        timeout: DOWNLOAD_TIMEOUT_MS,
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      }),
    }),
  }),
});

export function downloadStatement<Url extends keyof Downloads>(
  url: Url,
  range: DayRange,
  { signal, onProgress }: BuildOptions
): AppThunk<Promise<Downloads[Url]>> {
  return async (dispatch) => {
    const request = dispatch(
      statementApi.endpoints.downloadStatement.initiate(
        { url, range, onProgress },
        { track: false }
      )
    );
    signal?.addEventListener('abort', () => request.abort());
    return (await request.unwrap()) as Downloads[Url];
  };
}
