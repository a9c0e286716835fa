import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../domain/dates';
import type { CalendarDate } from '../domain/records';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Today's date, read again whenever the app returns to the foreground. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
