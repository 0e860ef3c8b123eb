import type { Unsubscribe } from 'types/common';

export interface Connectivity {
  checkIsOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
