/** Records a failure that the member can do nothing about and that the app survives. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
