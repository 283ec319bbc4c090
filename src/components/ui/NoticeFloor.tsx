import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

/** Something at the foot of the screen that a notice must not cover. */
interface Obstacle {
  height: number;
}

const FloorContext = createContext(0);
const SetObstaclesContext = createContext<Dispatch<SetStateAction<Obstacle[]>>>(() => {});

export function NoticeFloorProvider({ children }: { children: ReactNode }) {
  const [obstacles, setObstacles] = useState<Obstacle[]>([]);
  const floor = Math.max(0, ...obstacles.map(({ height }) => height));

  return (
    <SetObstaclesContext value={setObstacles}>
      <FloorContext value={floor}>{children}</FloorContext>
    </SetObstaclesContext>
  );
}

/** How far above the home bar a notice must stay. */
export function useNoticeFloor(): number {
  return use(FloorContext);
}

export function useKeepNoticesAbove(height: number): void {
  const setObstacles = use(SetObstaclesContext);

  useEffect(() => {
    const obstacle = { height };
    setObstacles((others) => [...others, obstacle]);
    return () => setObstacles((all) => all.filter((other) => other !== obstacle));
  }, [height, setObstacles]);
}
