import { createContext, use } from 'react';

import { lightColours, type Colours } from './colours';

export * from './colours';
export * from './sizes';
export * from './typography';

export const ColoursContext = createContext(lightColours);

export function useColours(): Colours {
  return use(ColoursContext);
}
