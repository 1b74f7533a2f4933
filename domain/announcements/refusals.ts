export type AnnouncementsRefusalCode =
  | 'alreadyApplied'
  | 'announcementClosed'
  | 'announcementNotAvailable'
  | 'announcementPositionLocked'
  | 'announcementPositionRequired'
  | 'applicationAlreadyOffered'
  | 'applicationEnded'
  | 'applicationNotAvailable'
  | 'applicationNotOffered'
  | 'applicationWithdrawn'
  | 'trialDateOutOfRange';
