import { ScreenContainer } from '@Components/ScreenContainer';
import type { ReactElement } from 'react';

export function AboutScreen(): ReactElement {
  return <ScreenContainer />;
}
