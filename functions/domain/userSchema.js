import { z } from 'zod';
import { defineRequiredText } from './fieldSchemas.js';
import { MAX_LENGTH, SIGN_IN_CODE_LIMITS } from './limits.js';

const EMAIL_MESSAGE = 'Enter an email address like you@example.com';

export const DEFAULT_NOTIFICATIONS = {
  delays: true,
  gateChanges: true,
  cancellations: true,
  checkInReminders: true,
  departureReminders: true,
};

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const verificationCodeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LIMITS.digits}}$`), 'Enter the six-digit code');

export const displayNameSchema = defineRequiredText(MAX_LENGTH.displayName, 'Enter your name');
