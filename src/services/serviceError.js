const CODES_BY_FIREBASE_CODE = {
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  // The Functions SDK reports both a failed request and a crashed function as "internal".
  'functions/internal': 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'permission-denied': 'not-allowed',
  'invalid-argument': 'invalid-input',
  unauthenticated: 'signed-out',
  'functions/unauthenticated': 'signed-out',
  'auth/user-token-expired': 'signed-out',
  'auth/user-disabled': 'account-disabled',
  'auth/account-exists-with-different-credential': 'use-email-code',
};

const RETRYABLE_CODES = ['unreachable', 'signed-out', 'unknown'];

/** `code` is a value of CODES_BY_FIREBASE_CODE, a function's refusal reason, or "unknown". */
export class ServiceError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
    this.isRetryable = RETRYABLE_CODES.includes(code);
  }
}

export function toServiceError(error) {
  if (error instanceof ServiceError) return error;
  const code = error.details?.reason ?? CODES_BY_FIREBASE_CODE[error.code] ?? 'unknown';
  return new ServiceError(code, error.message, { cause: error });
}

/** For `promise.catch(throwServiceError)`. */
export function throwServiceError(error) {
  throw toServiceError(error);
}
