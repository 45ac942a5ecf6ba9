function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isRange(value: unknown): value is {min: number; max: number} {
  return (
    isObject(value) &&
    typeof value.min === 'number' &&
    typeof value.max === 'number'
  );
}

/**
 * Describes the first difference, or returns null. Only the keys of `expected` are compared, an
 * array must have the same length, and `{min, max}` matches a number in that inclusive range.
 */
export function findMismatch(
  expected: unknown,
  received: unknown,
  path: string = '',
): string | null {
  const mismatch = `${path} expected ${JSON.stringify(expected)}, received ${JSON.stringify(received)}`;
  if (isRange(expected)) {
    return typeof received === 'number' &&
      received >= expected.min &&
      received <= expected.max
      ? null
      : mismatch;
  }
  if (!isObject(expected) || !isObject(received)) {
    return expected === received ? null : mismatch;
  }
  if (
    Array.isArray(expected) !== Array.isArray(received) ||
    (Array.isArray(expected) && expected.length !== received.length)
  ) {
    return mismatch;
  }
  for (const [key, value] of Object.entries(expected)) {
    const keyPath = path === '' ? key : `${path}.${key}`;
    const difference =
      key in received
        ? findMismatch(value, received[key], keyPath)
        : `unknown field ${keyPath}`;
    if (difference) {
      return difference;
    }
  }
  return null;
}
