import { createContext, useContext } from 'react';
import type { AppContext } from '../services/context';
import type { PlatformComponents } from '../types/platformComponents';

interface Platform {
  context: AppContext;
  components: PlatformComponents;
}

export const PlatformContext = createContext<Platform | null>(null);

function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('PlatformContext has no provider');
  }
  return platform;
}

/** For services that need no database, such as the clock or the clipboard. */
export function useAppContext(): AppContext {
  return usePlatform().context;
}

export function usePlatformComponents(): PlatformComponents {
  return usePlatform().components;
}
