export const WITH_ACTION_MS = 8000;

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

interface Words {
  color: string;
  fontSize: number;
}

export interface ToasterProps {
  position: 'top-center' | 'bottom-center';
  offset: number;
  visibleToasts: number;
  /** In styles that mean the same to a phone and to a browser. */
  look: {
    box: { minHeight: number; paddingBlock: number; borderRadius: number; backgroundColor: string };
    message: Words;
    action: Words & {
      fontWeight: '600';
      minHeight: number;
      padding: number;
      textDecorationLine: 'underline';
    };
  };
}
