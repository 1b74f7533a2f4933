export type ClubsRefusalCode =
  | 'clubAlreadyVerified'
  | 'clubHidden'
  | 'rosterFull'
  | 'rosterInvitationDeclined'
  | 'rosterInvitationNeedsFollow'
  | 'rosterInvitationNotPending'
  | 'tooManyRosters'
  | 'verificationAlreadyPending'
  | 'verificationDocumentCount'
  | 'verificationNotPending';
