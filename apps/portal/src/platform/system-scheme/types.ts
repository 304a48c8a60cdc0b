/** Whether the device is set to light or dark, drawn again when that changes. */
export type UseSystemScheme = () => 'light' | 'dark';
