import type { QuickAction, QuickActionMenu } from '@Services/QuickActionMenu';
import { createEmitter } from '@Utils/emitter';

export class FakeQuickActionMenu implements QuickActionMenu {
  actions: QuickAction[] = [];
  private readonly selectionEmitter = createEmitter<string>();

  readonly onSelect = this.selectionEmitter.addListener;
  readonly selectAction = this.selectionEmitter.emitEvent;

  async setActions(actions: QuickAction[]): Promise<void> {
    this.actions = actions;
  }
}
