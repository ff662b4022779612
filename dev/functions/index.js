import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createDevContext } from './context.js';

export const {
  sendSignInCode,
  issueToken,
  ensureProfile,
  getServerTime,
  sendSenderCode,
  addSenderAddress,
  removeSenderAddress,
  syncDisplayName,
  deleteAccount,
  createTrip,
  deleteTrip,
  getInvitePreview,
  joinTrip,
  resetInviteToken,
  removeMember,
  leaveTrip,
  serveInvitePage,
  updateMemberBooking,
  deleteMemberBooking,
  deleteWishItem,
  dismissWarning,
  recomputeWarnings,
  recomputeTripWarnings,
  saveImportedBookings,
  readTicket,
  inboundMail,
  settleInboxItems,
  refreshFlightStatus,
} = createFunctions(createDevContext(initializeApp()));
