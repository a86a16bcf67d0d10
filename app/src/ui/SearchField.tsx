import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SearchIcon, XIcon } from './icons';
import { TextField, type TextFieldProps } from './TextField';
import { themedStyles } from './theme';
import { space, TARGET } from './tokens';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactNode {
  const styles = useStyles();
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
        {...props}
      />
      <View style={styles.icon}>
        <Icon glyph={SearchIcon} size={17} tone="muted" />
      </View>
      {props.value !== '' && (
        <IconButton
          label="Clear the search"
          glyph={XIcon}
          size={17}
          tone="muted"
          onPress={() => props.onChangeText('')}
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
