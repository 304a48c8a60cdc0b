// What the early screens import but only the app can do.

const nothing = (): null => null;

export { nothing as ChoiceDialog, nothing as linksFor, nothing as routeAt, nothing as showToast };
export { nothing as preferencesChanged, nothing as rememberWantedPath };
export default nothing;

export const earlyView = { takeOver: nothing };
