/** Returns a route handler that answers with `reply` only when `release` is called. */
export function createPendingReply(reply: object): { handler: () => Promise<object>; release: () => void } {
  let release = (): void => undefined;
  const pendingReply = new Promise<object>((resolve) => {
    release = () => resolve(reply);
  });
  return { handler: () => pendingReply, release };
}
