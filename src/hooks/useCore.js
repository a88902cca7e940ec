import { createContext, useContext } from 'react';

export const CoreContext = createContext(null);

/** `{ services, database, stores, fail, save }`, from src/core.js. */
export const useCore = () => useContext(CoreContext);
