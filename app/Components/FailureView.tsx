import { SPACING } from '@Constants/theme';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { ScreenContainer } from './ScreenContainer';

const FAILURE_ICONS = { databaseError: DatabaseZap, unexpectedError: TriangleAlert };

interface FailureViewProps {
  kind: keyof typeof FAILURE_ICONS;
  /** Resolves to false if the retry has failed. */
  onRetry(): Promise<boolean> | void;
}

/** Replaces the whole app when it cannot continue. */
export function FailureView({ kind, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const message = t(`common.${kind}.message`);

  async function handleRetry(): Promise<void> {
    if ((await onRetry()) !== false) return;
    setHasRetryFailed(true);
    AccessibilityInfo.announceForAccessibility(t('common.retryFailed'));
  }

  return (
    <ScreenContainer>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <EmptyState
          icon={FAILURE_ICONS[kind]}
          title={t(`common.${kind}.title`)}
          message={hasRetryFailed ? `${message}\n\n${t('common.retryFailed')}` : message}
          action={{ label: t('common.retry'), onPress: handleRetry }}
        />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
