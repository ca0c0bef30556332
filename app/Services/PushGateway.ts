import type { Unsubscribe } from '@Utils/emitter';

/** An optional source of remote messages. A message has no payload and only starts a sync. */
export interface PushGateway {
  registerDevice(): Promise<void>;
  onMessage(listener: () => void): Unsubscribe;
}
