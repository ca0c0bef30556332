import { RADIUS, SPACING } from '@Constants/theme';
import { createThemedStyles } from '@Hooks/createThemedStyles';

export const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1 },
  listContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  headerItem: { marginBottom: SPACING.gap },
  cell: { backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
