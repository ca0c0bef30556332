import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import { LANGUAGES, type LanguageSetting } from '@Domain/language';
import { useSettingsStore } from '@Hooks/useStores';
import { useUpdateSettings } from '@Hooks/useUpdateSettings';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

const LANGUAGE_SETTINGS: LanguageSetting[] = ['system', ...LANGUAGES];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.language.label');

  function selectLanguage(setting: LanguageSetting): void {
    setIsSheetOpen(false);
    updateSettings({ language: setting });
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        value={t(`settings.language.${language}`)}
        trailingIcon={ChevronRight}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        <ListGroup role="radiogroup" aria-label={title}>
          {LANGUAGE_SETTINGS.map((setting) => (
            <ListRow
              key={setting}
              role="radio"
              aria-checked={setting === language}
              accessibilityLanguage={setting === 'system' ? undefined : setting}
              title={t(`settings.language.${setting}`)}
              trailingIcon={setting === language ? Check : undefined}
              onPress={() => selectLanguage(setting)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
