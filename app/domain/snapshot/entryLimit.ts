import {MAX_ENTRY_COUNT, MAX_OPTION_COUNT} from '../../constants/limits';
import type {ItemKind} from '../records';

export function getMaxEntryCount(kind: ItemKind): number {
  return kind === 'board' ? MAX_OPTION_COUNT : MAX_ENTRY_COUNT;
}
