import type { CallableContract } from '@sampan/domain/api/callable';
import { createContext, useContext } from 'react';
import type * as z from 'zod';

import type { AppServices } from '../services/appServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export type FunctionCaller = <Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
) => Promise<z.output<Response>>;
