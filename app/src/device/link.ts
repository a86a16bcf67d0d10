/** Props that make a pressable a link. */
export const linkProps = (_href: string, open: () => void): object => ({ onPress: open });
