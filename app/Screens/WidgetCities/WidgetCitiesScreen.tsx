import { ScreenContainer } from '@Components/ScreenContainer';
import type { ReactElement } from 'react';

export function WidgetCitiesScreen(): ReactElement {
  return <ScreenContainer />;
}
