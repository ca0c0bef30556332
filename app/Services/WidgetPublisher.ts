export interface WidgetPublisher {
  /** Stores `payloadJson` in the App Group and reloads the widget timelines. */
  publishPayload(payloadJson: string): void;
}
