import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

export const useStoreState = selector =>
  useStore(useContext(StoreContext).store, selector);

export const useActions = () => useContext(StoreContext).actions;

/** @returns {ReturnType<import('../../services/createApi').createApi>} */
export const useApi = () => useContext(StoreContext).api;
