import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header is pinned, so its title has a lower maximum scale than scrolling text. */
const LARGE_TITLE_WIDTH_RATIO = 0.45;

interface ModalHeaderProps {
  title: string;
  /** 'close' for a modal, 'back' for a pushed screen. */
  dismissAction?: 'close' | 'back';
}

export function ModalHeader({ title, dismissAction = 'close' }: ModalHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText, screenWidth } = useTheme();

  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissAction === 'close' ? X : ChevronLeft}
        label={t(`common.${dismissAction}`)}
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="cardTitle"
        weight="semibold"
        availableWidth={screenWidth * LARGE_TITLE_WIDTH_RATIO}
        style={[styles.title, !isLargeText && styles.centeredTitle]}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap + 2,
  },
  title: { flex: 1 },
  centeredTitle: { marginRight: MIN_TOUCH_SIZE + SPACING.gap, textAlign: 'center' },
});
