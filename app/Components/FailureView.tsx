import { SPACING } from '@Constants/theme';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { ScreenContainer } from './ScreenContainer';

const FAILURE_ICONS = { databaseError: DatabaseZap, unexpectedError: TriangleAlert };

interface FailureViewProps {
  kind: keyof typeof FAILURE_ICONS;
  onRetry(): void;
}

/** Replaces the whole app when it cannot continue. */
export function FailureView({ kind, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenContainer>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <EmptyState
          icon={FAILURE_ICONS[kind]}
          title={t(`common.${kind}.title`)}
          message={t(`common.${kind}.message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
