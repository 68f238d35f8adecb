import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, fonts, radius, sizes, space, typeScale } from '@/constants/theme';

interface FrameProps {
  invalid?: boolean;
  focused?: boolean;
  locked?: boolean;
  children: ReactNode;
}

export function InputFrame({ invalid, focused, locked, children }: FrameProps) {
  return (
    <View
      style={[styles.frame, focused && styles.focused, invalid && styles.invalid, locked && styles.locked]}
    >
      {children}
    </View>
  );
}

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function InputBox({ invalid, before, after, onBlur, style, ...rest }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame invalid={invalid} focused={focused} locked={rest.readOnly}>
      {before}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        {...rest}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.tall, style]}
      />
      {after}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.target + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  locked: { borderColor: colors.disabled, backgroundColor: colors.track },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.lead.fontSize,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 2 * sizes.target, paddingVertical: space.sm, textAlignVertical: 'top' },
});
