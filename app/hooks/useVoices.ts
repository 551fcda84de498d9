import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import type {Voice} from '../services/audio/Speech';
import {useIsScreenActive} from './useIsScreenActive';

/** The installed text-to-speech voices, those of the app's language first. */
export function useVoices() {
  const {i18n} = useTranslation();
  const {speech} = useServices();
  const getRank = ({language}: Voice) =>
    language.startsWith(i18n.language) ? 0 : 1;

  return useQuery({
    queryKey: ['voices'],
    queryFn: async () =>
      [...(await speech.getVoices())].sort(
        (a, b) =>
          getRank(a) - getRank(b) ||
          a.language.localeCompare(b.language) ||
          a.name.localeCompare(b.name),
      ),
    // Read again on returning from the system settings, where voices are installed.
    subscribed: useIsScreenActive(),
    staleTime: 0,
  });
}
