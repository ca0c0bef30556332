import { RuntimeContext } from '@Contexts/RuntimeContext';
import { ThemeProvider } from '@Contexts/ThemeProvider';
import { RootView } from '@Routes/RootView';
import { getRuntime } from '@Services/runtime';
import type { Services } from '@Services/Services';
import { type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** The entry point supplies `services` and the safe-area contexts. */
export function App({ services }: { services: Services }): ReactElement {
  const runtime = getRuntime(services);
  useEffect(() => runtime.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <ThemeProvider>
          <KeyboardProvider>
            <RootView />
          </KeyboardProvider>
        </ThemeProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
