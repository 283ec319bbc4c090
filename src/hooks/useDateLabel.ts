import { useMemo } from 'react';

import { useApp } from './useApp';

/** Writes a day as the device's region does: "10 Mar 2027" or "Mar 10, 2027". */
export function useDateLabel(): (time: number) => string {
  const { locale } = useApp().services;
  const days = useMemo(
    () => new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' }),
    [locale],
  );
  return (time) => days.format(time);
}
