import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Level } from '../course/levels';
import type { Route } from '../course/route';
import type { Settings } from '../storage/formats';
import type { App, AppState } from './app';

export const AppContext = createContext<App | undefined>(undefined);

/** The active route or, during placement, one that is not saved yet. */
export const RouteContext = createContext<Route | undefined>(undefined);

export function useApp(): App {
  return useContext(AppContext)!;
}

export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useApp().store, select);
}

export function useSetting<K extends keyof Settings>(name: K): Settings[K] {
  return useAppState(({ learner }) => learner.settings[name]);
}

export function useRoute(): Route {
  return useContext(RouteContext)!;
}

export function useStartLevel(): Level {
  const { id } = useRoute();
  return useAppState(({ learner }) => learner.routes.find((route) => route.id === id)?.startLevel ?? 'A1');
}
