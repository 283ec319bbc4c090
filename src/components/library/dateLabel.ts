import { format } from 'date-fns/format';

/** "10 Mar 2027". */
export function dateLabel(time: number): string {
  return format(time, 'd MMM yyyy');
}
