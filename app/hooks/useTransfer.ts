import {useEffect, useRef, useState} from 'react';

import type {TransferOptions} from '../services/shareFile/transferProgress';

/** The progress and cancellation of one transfer at a time. Unmounting cancels it. */
export function useTransfer() {
  const controllerRef = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState(0);
  const [isCanceled, setIsCanceled] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves with null if `task` rejects after a cancellation. */
  async function runTransfer<Result>(
    task: (options: TransferOptions) => Promise<Result>,
  ): Promise<Result | null> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setPercent(0);
    setIsCanceled(false);
    try {
      return await task({
        signal: controller.signal,
        // Whole percents bound the number of renders.
        onProgress: ratio => setPercent(Math.floor(ratio * 100)),
      });
    } catch (error) {
      if (controller.signal.aborted) {
        return null;
      }
      throw error;
    }
  }

  function cancelTransfer() {
    controllerRef.current?.abort();
    setIsCanceled(true);
  }

  return {percent, isCanceled, runTransfer, cancelTransfer};
}

export type Transfer = ReturnType<typeof useTransfer>;
