export type ClubsRefusalCode =
  | 'clubAlreadyVerified'
  | 'rosterFull'
  | 'rosterInvitationDeclined'
  | 'rosterInvitationNeedsFollow'
  | 'rosterInvitationNotPending'
  | 'tooManyRosters'
  | 'verificationAlreadyPending'
  | 'verificationDocumentCount'
  | 'verificationNotPending';
