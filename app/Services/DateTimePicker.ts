import type { WallTime } from '@Domain/wallTime';
import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  isVisible: boolean;
  /** The part of `value` to edit; the other part is returned unchanged. */
  mode: 'date' | 'time';
  title: string;
  value: WallTime;
  minimumEpochDay?: number;
  /** Both callbacks must set `isVisible` to false or change `mode`. */
  onConfirm(value: WallTime): void;
  onCancel(): void;
}

/** A modal picker of wall-clock values: a sheet on iOS, a dialog on Android. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
