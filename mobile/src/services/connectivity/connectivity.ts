import type { Unsubscribe } from 'types/common';

export interface Connectivity {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
