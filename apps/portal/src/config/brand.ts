export interface Brand {
  /** The name under the app's icon. Screens show the provider's name from set-up once it is known. */
  name: string;
  /** The Android application id and the iOS bundle identifier. */
  appId: string;
  /** Fills buttons and icons in the light theme. The theme derives the other shades. */
  colour: string;
  /** A square SVG or PNG, relative to `apps/portal`. */
  logo: string;
  /** The portal's public address, for the phone apps. The web app calls the server that served it. */
  serverUrl: string;
  /** With these, the portal's https links open the installed app. Neither is a secret. */
  appleTeamId?: string;
  androidCertificateSha256?: string;
}

export const brand: Brand = {
  name: 'Payment Portal',
  appId: 'com.example.paymentportal',
  colour: '#1a73e8',
  logo: 'brand/logo.svg',
  serverUrl: 'https://pay.example.com',
};
