/** Removes the listener that an `on…` method added. */
export type Unsubscribe = () => void;
