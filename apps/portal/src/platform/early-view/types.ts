/** The app's side of the screen that the web page draws before the app has loaded. */
export interface EarlyView {
  /** The app's screen is drawn: removes the early one and passes on what was done in it. */
  takeOver: () => void;
  /** Hears, at the takeover, what was entered under `name`. Returns the function that stops it. */
  receive: <Input>(name: string, receiver: (input: Input) => void) => () => void;
}

/** What the early view knows of a form. */
export interface EarlyForm<Values> {
  values: Values;
  /** Present when these values were sent: runs `submit` with that call's reply as its answer. */
  resume?: (submit: () => void) => void;
}
