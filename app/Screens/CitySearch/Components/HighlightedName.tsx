import { AppText } from '@Components/AppText';
import { FONT_FAMILIES } from '@Constants/typography';
import { splitTextByMatches } from '@Domain/search/matchHighlight';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

interface HighlightedNameProps {
  name: string;
  query: string;
}

/** A city name whose parts that match `query` differ in weight and colour. */
export function HighlightedName({ name, query }: HighlightedNameProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText weight="medium" style={styles.name}>
      {splitTextByMatches(name, query).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  name: { maxWidth: '100%' },
  match: { fontFamily: FONT_FAMILIES.semibold, color: colors.accentText },
}));
