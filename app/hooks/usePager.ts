import {useState} from 'react';

import {useTapGuard} from './useTapGuard';

export interface Pager {
  pageIndex: number;
  pageCount: number;
  hasPrevious: boolean;
  hasNext: boolean;
  /** Ignores a double tap, and a turn past either end. */
  turnPage: (offset: -1 | 1) => void;
  setPageIndex: (pageIndex: number) => void;
}

export function usePager(pageCount: number, initialIndex = 0): Pager {
  const acceptTap = useTapGuard();
  const [storedIndex, setPageIndex] = useState(initialIndex);
  // An edit can remove the page that was showing.
  const pageIndex = Math.min(storedIndex, pageCount - 1);

  return {
    pageIndex,
    pageCount,
    hasPrevious: pageIndex > 0,
    hasNext: pageIndex < pageCount - 1,
    setPageIndex,
    turnPage: offset => {
      const nextIndex = pageIndex + offset;
      if (
        nextIndex >= 0 &&
        nextIndex < pageCount &&
        acceptTap(String(offset))
      ) {
        setPageIndex(nextIndex);
      }
    },
  };
}
