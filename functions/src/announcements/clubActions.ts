import {applyOffer} from '../../../domain/announcements/offer';
import {applyTransition} from '../../../domain/announcements/stateMachine';
import type {ParsedInput} from '../../../domain/commands';
import {assertNoSocialHandles} from '../../../domain/publicText';
import {enqueueGuardianMail} from '../accounts/guardianMail';
import {readClubAndPlayer} from '../clubs/access';
import {createGuardianOfferMail} from '../clubs/mails';
import type {CallerContext} from '../core/context';
import {requireUnhiddenAnnouncement} from './access';
import {readOwnApplication, writeApplication} from './applicationStore';

export async function shortlistApplication(
  context: CallerContext,
  {applicationId}: ParsedInput<'shortlistApplication'>,
): Promise<void> {
  await context.db.runTransaction(async transaction => {
    const {application, announcement} = await readOwnApplication(
      context,
      transaction,
      applicationId,
      'clubId',
    );
    requireUnhiddenAnnouncement(announcement);
    await readClubAndPlayer(context, transaction, application.playerId);
    const shortlisted = applyTransition(application, 'shortlist', context.now);
    writeApplication(context, transaction, application, shortlisted);
  });
}

export async function makeOffer(
  context: CallerContext,
  {applicationId, ...offer}: ParsedInput<'makeOffer'>,
): Promise<void> {
  await context.db.runTransaction(async transaction => {
    const {application, announcement} = await readOwnApplication(
      context,
      transaction,
      applicationId,
      'clubId',
    );
    requireUnhiddenAnnouncement(announcement);
    const {club, player} = await readClubAndPlayer(
      context,
      transaction,
      application.playerId,
    );
    const offered = applyOffer(application, offer, context.now);
    if (player.isMinor && offered !== application) {
      assertNoSocialHandles({trialPlace: offer.trialPlace, note: offer.note});
      enqueueGuardianMail(
        context,
        transaction,
        player.userId,
        createGuardianOfferMail(club, offer),
      );
    }
    writeApplication(context, transaction, application, offered);
  });
}

export async function rejectApplication(
  context: CallerContext,
  {applicationId}: ParsedInput<'rejectApplication'>,
): Promise<void> {
  await context.db.runTransaction(async transaction => {
    const {application} = await readOwnApplication(
      context,
      transaction,
      applicationId,
      'clubId',
    );
    const rejected = applyTransition(application, 'reject', context.now);
    writeApplication(context, transaction, application, rejected);
  });
}
