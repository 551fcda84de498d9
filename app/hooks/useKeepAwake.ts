import {useEffect} from 'react';

import {useServices} from '../context/ServicesContext';

export function useKeepAwake(): void {
  const {keepAwake} = useServices();
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);
}
