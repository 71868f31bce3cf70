/**
 * An expected failure. `code` selects the translated message `errors.<code>`, `details` fills its
 * placeholders, and `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Throws an `invalid_input` error that names the parameter and its value unless `isValid`. */
export function assertParameter(isValid, name, value, expectation) {
  if (!isValid) {
    const printedValue = typeof value === 'number' ? value : JSON.stringify(value);
    throw new AppError(
      'invalid_input',
      `${name} must be ${expectation}, received ${printedValue}`,
      {
        parameter: name,
      },
    );
  }
}
