import { ScreenContainer } from '@Components/ScreenContainer';
import type { ReactElement } from 'react';

export function RemindersScreen(): ReactElement {
  return <ScreenContainer />;
}
