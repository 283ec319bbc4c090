import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Reader } from '@/db/Database';
import { DATABASE_QUERY } from '@/store/queryClient';

import { useApp } from './useApp';

/** Reads from the database, and again after every write. `key` must hold all that `read` uses. */
export function useLiveQuery<Data>(
  key: QueryKey,
  read: (reader: Reader) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const { db } = useApp();
  return useQuery({ queryKey: [DATABASE_QUERY, ...key], queryFn: () => db.read(read), ...options });
}
