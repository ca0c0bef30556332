import type { WallTime } from '@Domain/wallTime';
import type { DateTimePickerProps } from '@Services/DateTimePicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface PickerSheetProps extends DateTimePickerProps {
  renderPicker(draft: WallTime, setDraft: (draft: WallTime) => void): ReactElement;
}

/** Hosts an inline picker in a sheet and reports its value when the user presses Done. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={props.isVisible}
      onClose={props.onCancel}
      title={props.title}
      hasContentGestures
    >
      <PickerForm key={props.mode} {...props} />
    </Sheet>
  );
}

function PickerForm({ value, renderPicker, onConfirm }: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  return (
    <>
      {renderPicker(draft, setDraft)}
      <Button label={t('common.done')} onPress={() => onConfirm(draft)} />
    </>
  );
}
