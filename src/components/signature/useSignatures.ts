import { listSignatures } from '@/db/signatures';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export function useSignatures() {
  return useLiveQuery(['signatures'], listSignatures);
}
