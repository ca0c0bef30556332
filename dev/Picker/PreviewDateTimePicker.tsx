import { PickerSheet } from '@Components/PickerSheet';
import type { DateTimePickerProps } from '@Services/DateTimePicker';
import type { ReactElement } from 'react';

import { MonthCalendar } from './MonthCalendar';
import { TimeStepper } from './TimeStepper';

/** Stands in for the native pickers, which render nothing in a browser. */
export function PreviewDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <PickerSheet
      {...props}
      renderPicker={(draft, setDraft) =>
        props.mode === 'date' ? (
          <MonthCalendar
            selectedEpochDay={draft.epochDay}
            minimumEpochDay={props.minimumEpochDay}
            onSelect={(epochDay) => setDraft({ ...draft, epochDay })}
          />
        ) : (
          <TimeStepper
            minuteOfDay={draft.minuteOfDay}
            onChange={(minuteOfDay) => setDraft({ ...draft, minuteOfDay })}
          />
        )
      }
    />
  );
}
