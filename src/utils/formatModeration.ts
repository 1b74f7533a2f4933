import {t} from 'i18next';
import {isOverdue} from '../../domain/moderation/cases';
import {getMainReason} from '../../domain/moderation/reports';
import type {
  CaseAction,
  ReportCase,
  ReportTargetType,
} from '../../domain/moderation/types';
import {HOUR_MS, MINUTE_MS} from '../../domain/time';

/** Returns "2 h left", "40 min left" or "3 h overdue". */
export function formatDeadline(dueAt: number, now: number): string {
  const durationMs = Math.abs(dueAt - now);
  const duration =
    durationMs < HOUR_MS
      ? t('moderation.deadline.minutes', {
          count: Math.max(1, Math.floor(durationMs / MINUTE_MS)),
        })
      : t('moderation.deadline.hours', {
          count: Math.round(durationMs / HOUR_MS),
        });
  return t(
    isOverdue({dueAt}, now)
      ? 'moderation.deadline.overdue'
      : 'moderation.deadline.left',
    {duration},
  );
}

export function formatActionLabel(
  action: CaseAction,
  targetType: ReportTargetType,
): string {
  return action === 'hide'
    ? t(`moderation.targets.${targetType}.hide`)
    : t(`moderation.actions.${action}`);
}

/** The text that the reason field of a decision starts with. */
export function getSuggestedReason(
  reportCase: ReportCase,
  action: CaseAction,
): string {
  if (action === 'dismiss') {
    return t('moderation.decision.noViolation');
  }
  if (action === 'restore' || action === 'reinstate') {
    return t('moderation.decision.reversal');
  }
  const reason = getMainReason(reportCase);
  return reason === 'other' ? '' : t(`moderation.rules.${reason}.text`);
}
