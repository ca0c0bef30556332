import { ScreenContainer } from '@Components/ScreenContainer';
import type { ReactElement } from 'react';

export function SettingsScreen(): ReactElement {
  return <ScreenContainer />;
}
