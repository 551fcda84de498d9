import {useIsFocused} from '@react-navigation/native';

import {useAnnouncement} from '../useAnnouncement';

/** Announces `message` only on the focused screen, so that a job never interrupts a player. */
export function useStatusAnnouncement(message: string): void {
  useAnnouncement(useIsFocused() ? message : null);
}
