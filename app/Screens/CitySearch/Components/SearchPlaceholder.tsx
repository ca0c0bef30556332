import { EmptyState } from '@Components/EmptyState';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { SearchStatus } from '../hooks/useCitySearch';

interface SearchPlaceholderProps {
  status: SearchStatus;
  onRetry(): void;
}

/** Replaces an empty result list: loading, a database error, or no match. */
export function SearchPlaceholder({ status, onRetry }: SearchPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accentText}
        style={styles.spinner}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={DatabaseZap}
        title={t('search.databaseError.title')}
        message={t('search.databaseError.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noResults.title')}
      message={t('search.noResults.message')}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: 2 * SPACING.section },
});
