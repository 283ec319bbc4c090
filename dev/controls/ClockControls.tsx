import { millisecondsInDay as DAY } from 'date-fns/constants';

import { Choice } from './Choice';
import type { MovableClock } from './devServices';

export function ClockControls({ clock }: { clock: MovableClock }) {
  return (
    <Choice
      title="Clock"
      options={{
        Today: 0,
        Tomorrow: DAY,
        'In 6 days': 6 * DAY,
        'In 8 days': 8 * DAY,
        'In 31 days': 31 * DAY,
      }}
      initial={clock.offsetMs}
      onChange={(offsetMs) => Object.assign(clock, { offsetMs })}
    />
  );
}
