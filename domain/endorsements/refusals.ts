export type EndorsementsRefusalCode =
  | 'attributeRequired'
  | 'endorsementAlreadyReviewed'
  | 'endorsementReviewIsOwn'
  | 'endorserClubUnverified'
  | 'selfEndorsement'
  | 'tooManyAttributes';
