import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useRepositories} from '../context/RepositoriesContext';
import {useServices} from '../context/ServicesContext';
import {buildPrintHtml} from '../domain/print/buildPrintHtml';
import {buildFileName} from '../domain/print/fileName';
import {MAX_PICTURE_EDGES, type PrintLayout} from '../domain/print/layouts';
import {PAPER_SIZES, type Paper} from '../domain/print/paper';
import type {PrintPicture} from '../domain/print/printDocument';
import type {Item} from '../domain/records';
import {loadPrintFont, loadPrintPicture} from './loadPrintAssets';
import {useDurationFormatter} from './useDurationFormatter';

export interface ExportProgress {
  /** Equal to `pictureCount` while the pages are being laid out. */
  loadedCount: number;
  pictureCount: number;
}

interface ExportOptions {
  layout: PrintLayout;
  paper: Paper;
}

/** Builds a PDF of `item` and opens the share sheet. Leaving the screen cancels it. */
export function useExportPdf(item: Item) {
  const {t} = useTranslation();
  const {files, imageProcessor, printer, sharing} = useServices();
  const {images} = useRepositories();
  const formatDuration = useDurationFormatter();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [missingPictureCount, setMissingPictureCount] = useState(0);
  const runningExport = useRef<AbortController | null>(null);

  // One picture at a time, so that only one is ever decoded in memory.
  const loadPictures = async (maxEdge: number, signal: AbortSignal) => {
    const imageIds = [
      ...new Set(item.entries.flatMap(({imageId}) => imageId ?? [])),
    ];
    const pictures = new Map<string | null, PrintPicture | null>();
    setProgress({loadedCount: 0, pictureCount: imageIds.length});
    for (const imageId of imageIds) {
      pictures.set(
        imageId,
        await loadPrintPicture(
          {files, imageProcessor, images},
          imageId,
          maxEdge,
        ),
      );
      if (signal.aborted) {
        break;
      }
      setProgress({loadedCount: pictures.size, pictureCount: imageIds.length});
    }
    return pictures;
  };

  const exportPdf = async ({
    layout,
    paper,
    signal,
  }: ExportOptions & {signal: AbortSignal}) => {
    const pictures = await loadPictures(MAX_PICTURE_EDGES[layout], signal);
    if (signal.aborted) {
      return;
    }
    const html = buildPrintHtml({
      title: item.title,
      layout,
      paper,
      entries: item.entries.map(({text, imageId, link}) => ({
        text,
        picture: pictures.get(imageId) ?? null,
        note:
          link?.type === 'timer'
            ? t('export.timerNote', {
                duration: formatDuration(link.durationSec),
              })
            : null,
      })),
      creditsLabel: t('export.creditsLabel'),
      fontDataUri: await loadPrintFont(files),
    });
    const path = await printer.createPdf({
      html,
      pageSize: PAPER_SIZES[paper],
      fileName: buildFileName(item.title, 'pdf'),
    });
    if (signal.aborted) {
      return;
    }
    setProgress(null);
    setMissingPictureCount(
      [...pictures.values()].filter(picture => picture === null).length,
    );
    await sharing.shareFile(path, {
      mimeType: 'application/pdf',
      title: item.title,
    });
  };

  const {mutate, reset, error} = useMutation({
    mutationFn: exportPdf,
    meta: {hasErrorState: true},
  });

  const endExport = () => {
    runningExport.current?.abort();
    runningExport.current = null;
    setProgress(null);
  };

  useEffect(() => () => runningExport.current?.abort(), []);

  return {
    /** Null unless a PDF is being built. */
    progress,
    error,
    missingPictureCount,
    /** Does nothing while an export is running or its share sheet is open. */
    startExport: (options: ExportOptions) => {
      if (runningExport.current === null) {
        runningExport.current = new AbortController();
        mutate(
          {...options, signal: runningExport.current.signal},
          {onSettled: endExport},
        );
      }
    },
    cancelExport: () => {
      endExport();
      reset();
    },
  };
}
