import { createContext, useContext } from 'react';

import type { UpdateChecker } from './UpdateChecker';

export const UpdateCheckerContext = createContext<UpdateChecker | null>(null);

export function useUpdateChecker(): UpdateChecker {
  const checker = useContext(UpdateCheckerContext);
  if (!checker) throw new Error('useUpdateChecker requires its context provider');
  return checker;
}
