import { createContext } from 'react';
import type { Repository } from '../data/repository';
import { useRequiredContext } from './useRequiredContext';

export const RepositoryContext = createContext<Repository | null>(null);

export function useRepository(): Repository {
  return useRequiredContext(RepositoryContext, 'RepositoryContext');
}
