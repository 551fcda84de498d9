import {createContext, useContext} from 'react';

/** Creates a context, and a hook that throws outside the provider named `providerName`. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`No ${providerName} is mounted above this component.`);
    }
    return value;
  }

  return [Context, useRequiredValue] as const;
}
