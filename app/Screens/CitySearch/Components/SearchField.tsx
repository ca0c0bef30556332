import { AppIcon } from '@Components/AppIcon';
import { PressableSurface } from '@Components/PressableSurface';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useTextInputColors } from '@Hooks/useTextInputColors';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

const MAX_QUERY_LENGTH = 80;
/** The field is pinned and has one line, on which the placeholder must fit at a width of 320. */
const MAX_INPUT_SCALE = 1.8;

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale, isLargeText } = useTheme();
  const inputColors = useTextInputColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  // The system multiplies the font size by `fontScale`.
  const fontSize = TEXT_VARIANTS.body.fontSize * Math.min(1, MAX_INPUT_SCALE / fontScale);

  function clearQuery(): void {
    onChangeQuery('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      {!isLargeText && <AppIcon icon={Search} size={18} />}
      <TextInput
        {...inputColors}
        ref={inputRef}
        testID="city-search-input"
        role="searchbox"
        aria-label={t('search.inputLabel')}
        placeholder={t('search.placeholder')}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontSize }]}
      />
      {query !== '' && (
        <PressableSurface aria-label={t('search.clear')} onPress={clearQuery} style={styles.clear}>
          <AppIcon icon={CircleX} size={18} />
        </PressableSurface>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.gap + 2,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.gap,
    paddingLeft: SPACING.medium,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.gap,
    fontFamily: FONT_FAMILIES.regular,
    color: colors.text,
    // The field's border indicates the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: {
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
  },
}));
