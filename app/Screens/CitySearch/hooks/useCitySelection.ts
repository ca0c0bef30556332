import { useRuntime } from '@Contexts/RuntimeContext';
import type { City } from '@Domain/city';
import { MAX_SAVED_CITY_COUNT } from '@Domain/savedCity';
import { useToast } from '@Hooks/useToast';
import type { StackScreenProps } from '@Routes/routeParams';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

/** Returns the handler for a pressed result. It ignores presses while one is being handled. */
export function useCitySelection({
  navigation,
  route,
}: StackScreenProps<'CitySearch'>): (city: City) => Promise<void> {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const { attemptWrite, showToast } = useToast();
  const isSaving = useRef(false);
  const { purpose } = route.params;

  return useCallback(
    async (city) => {
      if (isSaving.current || !navigation.isFocused()) return;

      if (purpose === 'reminderZone') {
        Keyboard.dismiss();
        const selectedZone = { cityId: city.id, timeZone: city.timeZone };
        return navigation.popTo('ReminderEditor', { selectedZone }, { merge: true });
      }

      isSaving.current = true;
      await attemptWrite(async () => {
        if ((await actions.addCity(city.id)) === 'limitReached') {
          const message = t('search.limitReached.title', { limit: MAX_SAVED_CITY_COUNT });
          showToast({ kind: 'error', message });
        } else if (navigation.isFocused()) {
          Keyboard.dismiss();
          navigation.goBack();
        }
      });
      isSaving.current = false;
    },
    [actions, attemptWrite, navigation, purpose, showToast, t],
  );
}
