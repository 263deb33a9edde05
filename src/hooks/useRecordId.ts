import { useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';

/** Generates a new record's id when its form opens, so a retried save cannot insert twice. */
export function useRecordId(existingId?: string): string {
  const { generateId } = useDependencies();
  const [id] = useState(() => existingId ?? generateId());
  return id;
}
