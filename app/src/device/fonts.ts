import { Platform } from 'react-native';

/** A browser redraws text when its font arrives, so nothing needs to wait for it. */
export const SWAPS_FONTS = Platform.OS === 'web';
