export type ProfilesRefusalCode =
  | 'careerLimitReached'
  | 'careerStatisticInvalid'
  | 'heightInvalid'
  | 'seasonInFuture'
  | 'seasonInvalid'
  | 'weightInvalid';
