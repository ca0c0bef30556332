import { useRuntime } from '@Contexts/RuntimeContext';
import type { City } from '@Domain/city';
import { useFormatter } from '@Hooks/useStores';
import { useToast } from '@Hooks/useToast';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Each action shows an error and resolves to false if the write fails. */
export interface CityActions {
  /** Offers Undo. */
  removeCity(city: City): Promise<boolean>;
  /** `targetIndex` is the index that `city` has among the visible cities after the move. */
  moveCity(city: City, targetIndex: number): Promise<boolean>;
}

export function useCityActions(): CityActions {
  const { actions, stores } = useRuntime();
  const { attemptWrite, showUndoToast } = useToast();
  const { t, language } = useFormatter();

  return useMemo(
    () => ({
      async removeCity({ id, names }) {
        if (!(await attemptWrite(() => actions.removeCity(id)))) return false;
        showUndoToast(t('clocks.row.removed', { city: names[language] }), () =>
          actions.restoreCity(id),
        );
        return true;
      },

      async moveCity({ id, names }, targetIndex) {
        const { visibleCities } = stores.city.getState();
        const precedingCity = visibleCities.filter((city) => city.id !== id)[targetIndex - 1];
        if (!(await attemptWrite(() => actions.moveCity(id, precedingCity?.id ?? null)))) {
          return false;
        }
        AccessibilityInfo.announceForAccessibility(
          t('clocks.row.moved', {
            city: names[language],
            position: targetIndex + 1,
            total: visibleCities.length,
          }),
        );
        return true;
      },
    }),
    [actions, stores, attemptWrite, showUndoToast, t, language],
  );
}
