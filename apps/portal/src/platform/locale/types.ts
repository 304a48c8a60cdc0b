/** The device's language tags, most wanted first. */
export type DeviceLocales = () => readonly string[];
