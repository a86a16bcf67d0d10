import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from './theme';

export const Divider = (): ReactNode => <View style={useStyles().line} />;

const useStyles = themedStyles((colors) => ({ line: { height: 1, backgroundColor: colors.line } }));
