/** Feedback is best effort: no method throws or reports a failure. */
export interface HapticFeedback {
  playSelection(): void;
  playImpact(): void;
  playSuccess(): void;
}
