import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SearchIcon, XIcon } from './icons';
import { TextField, type TextFieldProps } from './TextField';
import { themedStyles } from './theme';
import { space, TARGET } from './tokens';
import { useWhenSettled } from './use-settled';

export interface SearchFieldHandle {
  search: (text: string) => void;
}

interface Props extends Omit<TextFieldProps, 'ref'> {
  /** Called when the typing pauses. */
  onSearch: (query: string) => void;
  ref?: Ref<SearchFieldHandle>;
}

/** It keeps the text to itself, so that a key redraws nothing else. */
export function SearchField({ defaultValue = '', onSearch, ref, ...props }: Props): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState(defaultValue);
  useWhenSettled(text.trim(), onSearch);
  useImperativeHandle(ref, () => ({ search: setText }));
  return (
    <View style={styles.frame}>
      <TextField
        role="searchbox"
        unlabelled
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={styles.input}
        value={text}
        onChangeText={setText}
        {...props}
      />
      <View style={styles.icon}>
        <Icon glyph={SearchIcon} size={17} tone="muted" />
      </View>
      {text !== '' && (
        <IconButton
          label="Clear the search"
          glyph={XIcon}
          size={17}
          tone="muted"
          onPress={() => setText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: 38, paddingRight: TARGET, borderColor: colors.raised },
  icon: { position: 'absolute', left: space.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
