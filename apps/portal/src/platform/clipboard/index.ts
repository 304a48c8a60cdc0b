import Clipboard from '@react-native-clipboard/clipboard';

export async function copyText(text: string): Promise<boolean> {
  Clipboard.setString(text);
  return true;
}
