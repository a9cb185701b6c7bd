import { createContext, useContext } from 'react';

export interface Typesetting {
  scale: number;
  hasNunito: boolean;
  /** The language is written in a script that Nunito lacks. */
  otherScript: boolean;
}

export const TypeContext = createContext<Typesetting>({ scale: 1, hasNunito: false, otherScript: false });

/** The user's text size, where 1 is normal and 2 is 200%. */
export const useTextScale = (): number => useContext(TypeContext).scale;
