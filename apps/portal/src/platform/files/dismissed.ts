import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** A second tap while the dialog opens is no failure either. */
export function wasDismissed(error: unknown): boolean {
  const codes: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
  return isErrorWithCode(error) && codes.includes(error.code);
}
