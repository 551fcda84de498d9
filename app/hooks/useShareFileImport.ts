import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useRepositories} from '../context/RepositoriesContext';
import {useServices} from '../context/ServicesContext';
import type {Manifest} from '../domain/snapshot/manifest';
import {importShareFile} from '../services/shareFile/importShareFile';
import {useTransfer} from './useTransfer';

type ImportStage =
  | {name: 'picking' | 'reading' | 'importing'}
  | {
      name: 'confirming';
      fileName: string | null;
      manifest: Manifest;
      answer: (isConfirmed: boolean) => void;
    };

/** Picks a share file, asks before adding its contents, and merges it. */
export function useShareFileImport() {
  const {t} = useTranslation();
  const {documentPicker, files} = useServices();
  const repositories = useRepositories();
  const queryClient = useQueryClient();
  const transfer = useTransfer();
  const [stage, setStage] = useState<ImportStage>({name: 'picking'});

  async function pickAndImport() {
    setStage({name: 'picking'});
    const document = await documentPicker.pickDocument();
    if (document === null) {
      return null;
    }
    setStage({name: 'reading'});
    return transfer.runTransfer(options =>
      importShareFile(files, repositories, document, {
        ...options,
        copySuffix: t('items.copySuffix'),
        confirmImport: manifest =>
          new Promise(resolve => {
            const answer = (isConfirmed: boolean) => {
              setStage({name: isConfirmed ? 'importing' : 'picking'});
              resolve(isConfirmed);
            };
            options.signal.addEventListener('abort', () => resolve(false));
            const {fileName} = document;
            setStage({name: 'confirming', fileName, manifest, answer});
          }),
      }),
    );
  }

  const mutation = useMutation({
    meta: {hasErrorState: true},
    mutationFn: pickAndImport,
    onSuccess: summary => summary && queryClient.invalidateQueries(),
  });

  return {
    /** Null while no import is running. */
    stage: mutation.isPending ? stage : null,
    summary: mutation.data ?? null,
    error: mutation.error,
    transfer,
    startImport: () => mutation.mutate(),
    dismissOutcome: mutation.reset,
  };
}

export type ShareFileImport = ReturnType<typeof useShareFileImport>;
