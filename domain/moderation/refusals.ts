export type ModerationRefusalCode =
  | 'moderationActionUnavailable'
  | 'reportAlreadyOpen'
  | 'reportCaseChanged'
  | 'reportCaseNotAvailable'
  | 'reportReasonRequired'
  | 'reportTargetIsOwn'
  | 'reportTargetNotAvailable';
