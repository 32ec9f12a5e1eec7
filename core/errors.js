/** The specification's own wording, shared so that the server and the app say the same thing. */
export const MESSAGES = {
  unknownUser: "We couldn't find that User ID.",
  duplicateItem: 'Already in this list.',
  conflict: 'Updated from another device',
  unavailable: 'Data temporarily unavailable',
};

/** A refusal that the user can act on: `reason` is stable, `message` is fit to show. */
export class Refusal extends Error {
  constructor(status, reason, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.reason = reason;
    this.details = details;
  }
}

export const invalid = (message, reason = 'invalid') => new Refusal(400, reason, message);
export const notFound = (message) => new Refusal(404, 'not_found', message);

/** Casts `input` with a yup schema, or throws the first problem as a 400. */
export function validate(schema, input) {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup's cast trips over JSON keys such as "toString" and "constructor".
    if (error instanceof TypeError) throw invalid('A field has a name or value that is not read.');
    throw error.name === 'ValidationError' ? invalid(error.errors[0]) : error;
  }
}
