import type { WidgetPublisher } from '@Services/WidgetPublisher';

export class FakeWidgetPublisher implements WidgetPublisher {
  /** The last published payload, or null before the first. */
  payloadJson: string | null = null;

  publishPayload(payloadJson: string): void {
    this.payloadJson = payloadJson;
  }
}
