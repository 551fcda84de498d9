import {array, number, object, string, type ObjectSchema} from 'yup';

import {findIntegrityViolation} from './integrity';
import {getRemoteKey} from './mediaPath';
import {listMediaPaths, type Snapshot} from './snapshot';
import {snapshotSchema, timestampSchema} from './snapshotSchema';

/** Raise this whenever an older app would drop or misread a part of `records`. */
export const SCHEMA_VERSION = 1;
export const MAX_ANCESTOR_COUNT = 100;

/** The document that a backup and a share file store beside their media. */
export interface Manifest {
  revision: string;
  /** The revisions that this one descends from, newest first. */
  ancestors: string[];
  schemaVersion: number;
  createdAt: string;
  /** The SHA-256 of each file that is stored with the manifest. */
  mediaKeys: string[];
  records: Snapshot;
}

export class ManifestError extends Error {
  readonly reason: 'invalid' | 'newer';

  constructor(reason: 'invalid' | 'newer', message: string) {
    super(message);
    this.name = 'ManifestError';
    this.reason = reason;
  }
}

const revisionSchema = string()
  .defined()
  .matches(/^[\w-]+$/);

const versionSchema = object({
  schemaVersion: number().defined().integer().positive(),
});

const manifestSchema: ObjectSchema<Manifest> = versionSchema.shape({
  revision: revisionSchema,
  ancestors: array(revisionSchema).defined().max(MAX_ANCESTOR_COUNT),
  createdAt: timestampSchema,
  mediaKeys: array(
    string()
      .defined()
      .matches(/^[0-9a-f]{64}$/),
  ).defined(),
  records: snapshotSchema.defined(),
});

interface ManifestFields {
  revision: string;
  ancestors: string[];
  createdAt: string;
  snapshot: Snapshot;
  /** Files that the device has lost. Their records stay in the manifest. */
  omittedPaths?: string[];
}

export function createManifest({
  revision,
  ancestors,
  createdAt,
  snapshot,
  omittedPaths = [],
}: ManifestFields): Manifest {
  const omitted = new Set(omittedPaths);
  const paths = listMediaPaths(snapshot).filter(path => !omitted.has(path));
  return {
    revision,
    ancestors: ancestors.slice(0, MAX_ANCESTOR_COUNT),
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    mediaKeys: [...new Set(paths.map(getRemoteKey))],
    records: snapshot,
  };
}

/** The paths of the files that are stored with `manifest`. */
export function listManifestPaths(manifest: Manifest): string[] {
  const keys = new Set(manifest.mediaKeys);
  return listMediaPaths(manifest.records).filter(path =>
    keys.has(getRemoteKey(path)),
  );
}

function validateManifest(value: unknown): Manifest {
  // The version is checked first, because a newer format may fail any other rule.
  const {schemaVersion} = versionSchema.validateSync(value, {strict: true});
  if (schemaVersion > SCHEMA_VERSION) {
    throw new ManifestError(
      'newer',
      `schemaVersion ${schemaVersion} is newer than ${SCHEMA_VERSION}`,
    );
  }
  const manifest = manifestSchema.validateSync(value, {strict: true});
  const violation = findIntegrityViolation(manifest.records);
  if (violation !== null) {
    throw new ManifestError('invalid', violation);
  }
  return manifest;
}

/** Throws `ManifestError` unless `json` is a manifest that this app can merge. */
export function parseManifest(json: string): Manifest {
  try {
    return validateManifest(JSON.parse(json));
  } catch (error) {
    throw error instanceof ManifestError
      ? error
      : new ManifestError('invalid', String(error));
  }
}
