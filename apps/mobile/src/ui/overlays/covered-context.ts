import { createContext } from 'react';

/** True while the app lock covers the screens. A native modal draws above that cover, so it must hide itself. */
export const IsCoveredContext = createContext(false);
