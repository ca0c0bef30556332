import { AppText } from '@Components/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import { countCodePoints, limitEditedText } from '@Domain/textLimit';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useTextInputColors } from '@Hooks/useTextInputColors';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { useFieldStyles } from '../styles';

/** The fraction of `lengthLimit` from which the counter is visible. */
const COUNTER_THRESHOLD = 0.75;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** In code points. The native `maxLength` counts UTF-16 units and can split an emoji. */
  lengthLimit?: number;
  isInvalid?: boolean;
}

/** A filled text input with its label inside. */
export function TextField({
  label,
  value,
  onChangeText,
  lengthLimit = Infinity,
  isInvalid = false,
  placeholder,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const inputColors = useTextInputColors();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [wasTruncated, setWasTruncated] = useState(false);
  const codePointCount = countCodePoints(value);

  function handleChangeText(editedText: string): void {
    const limitedText = limitEditedText(value, editedText, lengthLimit);
    setWasTruncated(limitedText !== editedText);
    onChangeText(limitedText);
  }

  return (
    <View style={fieldStyles.group}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          fieldStyles.field,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        <View aria-hidden style={styles.labelRow}>
          <AppText variant="marker" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          {codePointCount >= lengthLimit * COUNTER_THRESHOLD && (
            <AppText variant="marker" color="secondaryText">
              {`${codePointCount}/${lengthLimit}`}
            </AppText>
          )}
        </View>
        <TextInput
          {...inputProps}
          {...inputColors}
          ref={inputRef}
          aria-label={label}
          value={value}
          // A single-line input would clip its placeholder at large text.
          placeholder={isLargeText ? undefined : placeholder}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            value === '' && styles.emptyInput,
          ]}
        />
      </Pressable>
      {(wasTruncated || codePointCount === lengthLimit) && (
        <AppText role="alert" variant="secondary" color="secondaryText" style={styles.limit}>
          {t('editor.lengthLimit', { max: lengthLimit })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    marginTop: SPACING.gap,
    marginBottom: -SPACING.gap,
  },
  label: { flexShrink: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.gap + 2,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.cardTitle.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 72,
    paddingTop: SPACING.medium,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    textAlignVertical: 'top',
  },
  emptyInput: { fontFamily: FONT_FAMILIES.regular },
  limit: { paddingHorizontal: 2 },
}));
