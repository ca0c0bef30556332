import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

/** Long enough not to interrupt the screen reader's echo of each typed character. */
const ANNOUNCEMENT_DELAY_MS = 1000;

/** Announces `resultCount` when typing pauses. An empty `query` announces nothing. */
export function useResultAnnouncement(query: string, resultCount: number): void {
  const { t } = useTranslation();

  useEffect(() => {
    if (query === '') return undefined;
    const message = t('search.resultCount', { count: resultCount });
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [query, resultCount, t]);
}
