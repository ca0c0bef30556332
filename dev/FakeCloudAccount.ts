import { SyncQuotaError } from '@Services/SyncStore';
import { createEmitter } from '@Utils/emitter';

const ICLOUD_MAX_KEY_COUNT = 1024;

/** The server side of FakeSyncStore. Devices that share an instance sync with each other. */
export class FakeCloudAccount {
  maxKeyCount = ICLOUD_MAX_KEY_COUNT;
  /** Increments on every write. */
  revision = 0;
  readonly payloads = new Map<string, string>();
  private readonly writeEmitter = createEmitter<object | undefined>();

  /** The listener receives the `writer` argument of the write. */
  readonly onWrite = this.writeEmitter.addListener;

  constructor(readonly id = 'account') {}

  /** Like iCloud, the last write of a key wins, whatever its content. */
  writePayloads(entries: [key: string, payload: string][], writer?: object): void {
    const newKeyCount = entries.filter(([key]) => !this.payloads.has(key)).length;
    if (this.payloads.size + newKeyCount > this.maxKeyCount) {
      throw new SyncQuotaError(entries.length);
    }
    entries.forEach(([key, payload]) => this.payloads.set(key, payload));
    this.publishRevision(writer);
  }

  removeKeys(keys: string[], writer?: object): void {
    keys.forEach((key) => this.payloads.delete(key));
    this.publishRevision(writer);
  }

  private publishRevision(writer?: object): void {
    this.revision += 1;
    this.writeEmitter.emitEvent(writer);
  }
}
