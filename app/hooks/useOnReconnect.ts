import {useEffect} from 'react';

import {useServices} from '../context/ServicesContext';

export function useOnReconnect(onReconnect: () => unknown): void {
  const {network} = useServices();

  useEffect(
    () => network.subscribe(isOnline => isOnline && onReconnect()),
    [network, onReconnect],
  );
}
