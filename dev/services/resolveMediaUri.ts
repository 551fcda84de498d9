import {Asset} from 'expo-asset';

import type {MediaSource} from '../../app/services/media/MediaSource';

export function resolveMediaUri(source: MediaSource): string {
  return typeof source === 'string' ? source : Asset.fromModule(source).uri;
}
