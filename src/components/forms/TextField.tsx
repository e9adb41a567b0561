import { useState, type ReactElement } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/text/textVariants';
import { usePalette } from '@/context/ThemeContext';

import { ErrorText } from './ErrorText';

type TextFieldProps<Values extends FieldValues> = TextInputProps &
  Pick<UseControllerProps<Values>, 'control' | 'name'> & { label: string };

/** A labelled react-hook-form field for text that must not be autocorrected. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.error?.message;
  const validBorderColor = isFocused ? palette.accent : palette.textDisabled;

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={palette.textDisabled}
        cursorColor={palette.accent}
        style={[
          styles.input,
          {
            color: palette.textPrimary,
            borderColor: errorMessage ? palette.danger : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
