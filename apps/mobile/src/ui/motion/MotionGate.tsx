import { createContext, type ReactNode, useContext } from 'react';

export const VisibleContext = createContext(true);

/** Stills everything inside it while its page is out of sight. */
export function MotionGate({ active, children }: { active: boolean; children: ReactNode }): ReactNode {
  return <VisibleContext value={useContext(VisibleContext) && active}>{children}</VisibleContext>;
}
