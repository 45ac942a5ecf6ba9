/** A device call needs usage access or the overlay permission, and it is missing. */
export class PermissionDeniedError extends Error {
  readonly code = 'denied';
}
