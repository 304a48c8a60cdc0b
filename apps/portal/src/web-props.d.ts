import 'react-native';

/** Props that react-native-web understands and phones ignore. */
declare module 'react-native' {
  interface ViewProps {
    'aria-current'?: 'page';
    'aria-haspopup'?: 'dialog';
    dataSet?: Record<string, string>;
    href?: string;
  }
  interface PressableStateCallbackType {
    hovered?: boolean;
  }
  interface TextProps {
    'aria-level'?: number;
  }
  interface TextInputProps {
    'aria-describedby'?: string;
    'aria-invalid'?: boolean;
  }
}
