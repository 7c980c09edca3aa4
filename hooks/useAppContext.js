import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ services, store, operations }`. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useOperations() {
  return useContext(AppContext).operations;
}

/** Renders again when the result of `selector` changes identity. */
export function useAppState(selector) {
  return useStore(useContext(AppContext).store, selector);
}

/** Returns `getState`, for event handlers that need the current state without subscribing. */
export function useGetState() {
  return useContext(AppContext).store.getState;
}
