import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { z } from 'zod';
import { emailSchema, verificationCodeSchema } from '../../domain/userSchema.js';
import { CASCADE_OPTIONS } from '../common/bulkWrites.js';
import { defineCallable, definePublicCallable } from '../common/callable.js';
import { deleteAccount } from './deleteAccount.js';
import { ensureProfile, syncDisplayName } from './profile.js';
import { addSenderAddress, removeSenderAddress, sendSenderCode } from './senderAddresses.js';
import { issueToken } from './signIn.js';
import { sendVerificationCode } from './verificationCodes.js';

const emptyInput = z.object({});
const emailInput = z.object({ email: emailSchema });
const codeInput = emailInput.extend({ code: verificationCodeSchema });

export function createAuthFunctions(context) {
  const mailOptions = { secrets: context.config.secretNames.smtp };
  return {
    sendSignInCode: definePublicCallable(
      emailInput,
      (input) => sendVerificationCode(context, input),
      mailOptions,
    ),
    issueToken: definePublicCallable(codeInput, (input) => issueToken(context, input)),
    getServerTime: definePublicCallable(emptyInput, () => ({ now: new Date().toISOString() })),
    ensureProfile: defineCallable(emptyInput, (input) => ensureProfile(context, input)),
    sendSenderCode: defineCallable(
      emailInput,
      (input) => sendSenderCode(context, input),
      mailOptions,
    ),
    addSenderAddress: defineCallable(codeInput, (input) => addSenderAddress(context, input)),
    removeSenderAddress: defineCallable(emailInput, (input) => removeSenderAddress(context, input)),
    deleteAccount: defineCallable(
      emptyInput,
      (input) => deleteAccount(context, input),
      CASCADE_OPTIONS,
    ),
    syncDisplayName: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      ({ data: { before, after }, params }) =>
        before.get('displayName') !== after.get('displayName') && syncDisplayName(context, params),
    ),
  };
}
