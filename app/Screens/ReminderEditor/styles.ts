import { RADIUS, SPACING } from '@Constants/theme';
import { createThemedStyles } from '@Hooks/createThemedStyles';

const BORDER_WIDTH = 1.5;

/** The styles that several fields of the editor share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.gap },
  /** A control followed by its error. */
  group: { gap: 6 },
  field: {
    minHeight: 54,
    paddingHorizontal: SPACING.cardInset - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.medium,
    paddingVertical: SPACING.gap,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.dangerText },
  /** For a control without a border. */
  invalidOutline: { boxShadow: `inset 0 0 0 ${BORDER_WIDTH}px ${colors.dangerText}` },
}));
