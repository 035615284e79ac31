import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SharedFile, useServices } from '../../../services';
import { useAppDispatch } from '../../../store';
import type { DayRange } from '../../../utils';
import { useLanguage } from '../../common';
import { createPdfFile } from '../utils/createPdfFile';
import {
  describeStatement,
  getStatementName,
} from '../utils/describeStatement';
import { downloadStatement } from '../utils/downloadStatement';
import { useDocumentTask } from './useDocumentTask';

export type StatementFormat = 'pdf' | 'csv';

export interface ExportProgress {
  stage: 'downloading' | 'building';
  percent: number;
}

export function useStatementExport() {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { files, shareSheet } = useServices();
  const { runTask, cancelTask, runningName, errorMessage } = useDocumentTask();
  const [progress, setProgress] = useState<ExportProgress>();

  function startStage(stage: ExportProgress['stage'], signal: AbortSignal) {
    function onProgress(fraction: number) {
      if (!signal.aborted) {
        setProgress({ stage, percent: Math.floor(fraction * 100) });
      }
    }
    onProgress(0);
    return { signal, onProgress };
  }

  async function createCsv(
    range: DayRange,
    signal: AbortSignal
  ): Promise<SharedFile> {
    const options = startStage('downloading', signal);
    const text = await dispatch(
      downloadStatement('/v1/statement/csv', range, options)
    );
    return {
      name: `${getStatementName(range, t)}.csv`,
      // Decoding may drop the byte order mark, which spreadsheets need.
      content: text.replace(/^\ufeff?/, '\ufeff'),
      encoding: 'utf8',
      mimeType: 'text/csv',
    };
  }

  async function createPdf(range: DayRange, signal: AbortSignal) {
    const options = startStage('downloading', signal);
    const statement = await dispatch(
      downloadStatement('/v1/statement', range, options)
    );
    const description = describeStatement(statement, range, t, language);
    return createPdfFile(description, files, t, startStage('building', signal));
  }

  function exportStatement(format: StatementFormat, range: DayRange) {
    return runTask(format, async (signal) => {
      const createFile = format === 'csv' ? createCsv : createPdf;
      const file = await createFile(range, signal);
      if (!signal.aborted) {
        setProgress(undefined);
        await shareSheet.shareFile(file);
      }
    });
  }

  return {
    exportStatement,
    cancelExport: cancelTask,
    progress: runningName ? progress : undefined,
    errorMessage,
  };
}
