/** Times on the device's clock. */
export interface ViewLifetime {
  /** The sign-in ends, and the view with it. */
  expiresAt: number;
  /** The branch's day ends, and the countdown is no longer true. */
  dayEndsAt: number;
}

export interface SavedViewControl {
  /** The live screen is drawn: removes the saved one and passes on a tap that it took. */
  handOver: () => void;
  /** Saves the screen once it has settled. Returns the function that calls that off. */
  saveSoon: (token: string, lifetime: ViewLifetime) => () => void;
  forget: () => void;
}

/** A phone has its code at hand, so it has nothing to paint ahead of it. */
export const savedView: SavedViewControl = {
  handOver: () => undefined,
  saveSoon: () => () => undefined,
  forget: () => undefined,
};
