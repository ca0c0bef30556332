import { RADIUS, SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, type ReactElement, useCallback, useRef } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

const DELETE_THRESHOLD = 110;

interface SwipeToDeleteProps extends PropsWithChildren {
  /** Resolves to false if the deletion failed; the row then slides back. */
  onDelete(): Promise<boolean>;
}

/** Deletes a card on a swipe to the left. The card must also offer an accessibility action. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { hapticFeedback } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);

  const deleteItem = useCallback(async () => {
    hapticFeedback.playImpact();
    if (!(await onDelete())) swipeableRef.current?.close();
  }, [hapticFeedback, onDelete]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      onSwipeableWillOpen={deleteItem}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

function renderDeleteBackground(progress: SharedValue<number>): ReactElement {
  return <DeleteBackground progress={progress} />;
}

function DeleteBackground({ progress }: { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // Hidden at rest, so that it cannot tint the card's anti-aliased corners or pressed state.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.background, visibilityStyle]}>
      <Trash size={24} color={colors.onAccent} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderRadius: RADIUS.card },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.section,
    backgroundColor: colors.danger,
  },
}));
