import type {ReactNode} from 'react';

export function TimerProvider({children}: {children: ReactNode}) {
  return children;
}
