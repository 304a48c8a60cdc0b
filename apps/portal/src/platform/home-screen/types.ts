/**
 * True in a tab of Safari, which clears a site's storage after seven days without a visit, and
 * spares an app that was added to the home screen.
 */
export type ForgetsUnlessAdded = () => boolean;
