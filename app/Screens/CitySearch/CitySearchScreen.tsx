import { ScreenContainer } from '@Components/ScreenContainer';
import type { ReactElement } from 'react';

export function CitySearchScreen(): ReactElement {
  return <ScreenContainer />;
}
