import { createContext, useContext } from 'react';

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${contextName} has no provider above this component.`);
    return value;
  }
  return [Context, useRequiredContext] as const;
}
