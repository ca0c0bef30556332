import { RADIUS, SPACING } from '@Constants/theme';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';

/** A filled card with a separator between its children. */
export function ListGroup({
  children,
  style,
  ...props
}: PropsWithChildren<ViewProps>): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <ListSeparator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function ListSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  separator: { height: 1, marginHorizontal: SPACING.cardInset, backgroundColor: colors.separator },
}));
