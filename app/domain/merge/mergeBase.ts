import {sha256} from '@noble/hashes/sha2';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils';

import type {Manifest} from '../snapshot/manifest';
import {indexRecords, type RecordKey} from '../snapshot/recordIndex';

/** The backup revision that this device last wrote or merged. */
export interface MergeBase {
  revision: string;
  /** The content hash of each record in that revision. */
  hashes: Map<RecordKey, string>;
}

export function hashContent(content: string): string {
  return bytesToHex(sha256(utf8ToBytes(content)));
}

export function createMergeBase(manifest: Manifest): MergeBase {
  const hashes = new Map<RecordKey, string>();
  for (const [key, {content}] of indexRecords(manifest.records)) {
    hashes.set(key, hashContent(content));
  }
  return {revision: manifest.revision, hashes};
}

/**
 * A base outside the backup's history says nothing about which side changed,
 * and trusting it would replace the device's edits with older content.
 */
export function isBaseOf(base: MergeBase, manifest: Manifest): boolean {
  return (
    base.revision === manifest.revision ||
    manifest.ancestors.includes(base.revision)
  );
}
