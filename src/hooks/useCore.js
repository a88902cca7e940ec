import { createContext, useContext } from 'react';

export const CoreContext = createContext(null);

/** What src/core.js opens, and `reopen`, which starts the app again on whatever is stored. */
export const useCore = () => useContext(CoreContext);
