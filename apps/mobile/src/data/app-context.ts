import type { Device, DeviceState } from '@focus/client';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Adapters } from '../platform/adapters';

export interface LaunchedApp {
  adapters: Adapters;
  opening: Promise<Device>;
}

/** Work that goes on with no screen. */
export interface Service {
  stop: () => void | Promise<void>;
}

export const AppContext = createContext<{ adapters: Adapters; device: Device } | null>(null);

function useApp() {
  const app = use(AppContext);
  if (!app) throw new Error('This must be rendered inside AppProvider');
  return app;
}

export const useAdapters = () => useApp().adapters;
export const useDevice = () => useApp().device;

export function useDeviceState<Value>(select: (state: DeviceState) => Value): Value {
  return useStore(useDevice().state, select);
}

export const useUserId = () => useDeviceState((state) => state.account?.userId);

export const useIsOffline = () => useDeviceState((state) => state.connection === 'offline');
