import { ScreenContainer } from '@Components/ScreenContainer';
import type { ReactElement } from 'react';

export function ClocksScreen(): ReactElement {
  return <ScreenContainer />;
}
