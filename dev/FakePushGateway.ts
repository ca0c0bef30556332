import type { PushGateway } from '@Services/PushGateway';
import { createEmitter } from '@Utils/emitter';

export class FakePushGateway implements PushGateway {
  private isRegistered = false;
  private readonly messageEmitter = createEmitter();

  readonly onMessage = this.messageEmitter.addListener;

  async registerDevice(): Promise<void> {
    this.isRegistered = true;
  }

  /** Only a registered device receives the message. */
  emitMessage(): void {
    if (this.isRegistered) this.messageEmitter.emitEvent();
  }
}
