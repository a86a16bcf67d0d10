import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { showToast } from './toast';

export const isOnline = (): boolean => onlineManager.isOnline();

export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export const explainOffline = (): void =>
  showToast('You are offline. Try again when you are connected');
