import { ScreenContainer } from '@Components/ScreenContainer';
import type { ReactElement } from 'react';

export function ReminderEditorScreen(): ReactElement {
  return <ScreenContainer />;
}
