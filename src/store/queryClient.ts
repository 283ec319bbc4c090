import { QueryClient } from '@tanstack/react-query';

import { coalesce } from '@/async/coalesce';
import type { Database } from '@/db/Database';

/** A query whose key starts with this is read again after every write. */
export const DATABASE_QUERY = 'database';

export function createQueryClient(db: Database): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // Nothing is kept once its screen is gone, so a locked vault's rows do not linger in memory.
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const refresh = coalesce(async () => {
    // A first read that is still under way may have started before the write.
    await client.cancelQueries({ queryKey: [DATABASE_QUERY] });
    await client.invalidateQueries({ queryKey: [DATABASE_QUERY] });
  });
  db.onChange(refresh);

  return client;
}
