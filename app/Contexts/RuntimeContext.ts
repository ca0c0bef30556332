import type { Runtime } from '@Services/runtime';
import type { Services } from '@Services/Services';
import { createContext, useContext } from 'react';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext ancestor');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
