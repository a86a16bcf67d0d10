import { useId, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FieldError } from './FieldError';
import { layout } from './layout';
import { Text } from './Text';
import { themedStyles, useColors } from './theme';
import { radius, space, TARGET, TYPE } from './tokens';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is for screen readers alone. */
  unlabelled?: boolean;
  /** Text on the page itself, with no box. */
  bare?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unlabelled,
  bare,
  hint,
  error,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  return (
    <View style={layout.tightStack}>
      {!unlabelled && (
        <Text aria-hidden variant="small" bold>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={(error ?? hint) && noteId}
        placeholderTextColor={colors.muted}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          bare ? styles.bare : [styles.box, error ? styles.invalid : null],
          style,
        ]}
      />
      <FieldError id={noteId} message={error} />
      {hint && !error ? (
        <Text id={noteId} variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Safari zooms in on a field whose text is under 16.
  input: { minHeight: TARGET, color: colors.ink, fontSize: 16 },
  box: {
    paddingHorizontal: space.m,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  invalid: { borderColor: colors.accent },
  bare: { ...TYPE.prose, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, lineHeight: 22, textAlignVertical: 'top' },
}));
