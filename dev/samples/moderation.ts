import type {ReportReason, ReportTarget} from '../../domain/moderation/types';
import {HOUR_MS} from '../../domain/time';
import {changeModeratorRole} from '../../scripts/moderatorRole';
import {generateId, type LocalUser} from '../server/localServer';
import type {SampleWorld} from './accounts';

function setHoursAgo({server}: SampleWorld, hourCount: number): void {
  server.setTime(Date.now() - hourCount * HOUR_MS);
}

async function submitReport(
  reporter: LocalUser,
  target: ReportTarget,
  reason: ReportReason,
  note: string = '',
): Promise<void> {
  await reporter.call('submitReport', {
    ...target,
    reportId: generateId(),
    reason,
    note,
  });
}

async function postText(
  author: LocalUser,
  text: string,
): Promise<ReportTarget> {
  const shareId = generateId();
  await author.call('createShare', {shareId, kind: 'text', text});
  return {targetType: 'share', targetId: shareId};
}

async function seedHiddenShare(world: SampleWorld): Promise<void> {
  const {defne, cagri, selin} = world.users;
  setHoursAgo(world, 74);
  const target = await postText(
    cagri,
    'Günün banko kuponu bende! Kazanmak isteyen özelden yazsın.',
  );
  await submitReport(selin, target, 'spam', 'Bahis reklamı yapıyor.');
  setHoursAgo(world, 70);
  const {items} = await defne.call('listReportCases', {});
  for (const {reportCase} of items.filter(
    item => item.reportCase.targetId === target.targetId,
  )) {
    await defne.call('decideReportCase', {
      caseId: reportCase.id,
      actionId: generateId(),
      action: 'hide',
      reason: 'Bahis reklamlarına izin vermiyoruz.',
      seenReportCount: reportCase.reportCount,
    });
  }
}

/** The last message is flagged, and its automatic report is overdue. */
async function seedFlaggedChat(world: SampleWorld): Promise<void> {
  const {ilker, mert} = world.users;
  setHoursAgo(world, 28);
  await world.server.createFollow(ilker, mert);
  await world.server.createFollow(mert, ilker);
  await ilker.call('sendMessageRequest', {toId: mert.id, presetKey: 'trial'});
  const {conversationId} = await mert.call('acceptMessageRequest', {
    fromId: ilker.id,
  });
  for (const [hourCount, sender, text] of [
    [27.5, ilker, 'Videolarını izledim, sol ayağın çok iyi.'],
    [27.3, mert, 'Sağ ol abi. Deneme hangi kulüpte?'],
    [27, ilker, 'Bana buradan yaz: ilker.hoca@example.com'],
  ] as const) {
    setHoursAgo(world, hourCount);
    await sender.call('sendMessage', {
      conversationId,
      messageId: generateId(),
      text,
    });
  }
}

async function seedOpenReports(world: SampleWorld): Promise<void> {
  const {baris, camliyaka, cagri, emre, tolga, umut, zeynep} = world.users;
  setHoursAgo(world, 19);
  const share = await postText(
    umut,
    'Son dakikada yediğim gol içime oturdu. Haftaya telafi edeceğim.',
  );
  const comment = {targetType: 'comment', targetId: generateId()} as const;
  await cagri.call('addComment', {
    commentId: comment.targetId,
    shareId: share.targetId,
    text: 'Senin gibi kova kaleci görmedim, beceriksiz. Sahaya bir daha gelme.',
  });
  setHoursAgo(world, 18);
  await submitReport(
    umut,
    comment,
    'harassment',
    'Maçtan sonra da aynı şeyleri söyledi.',
  );
  setHoursAgo(world, 15);
  await submitReport(zeynep, comment, 'harassment');
  await submitReport(
    camliyaka,
    {targetType: 'profile', targetId: baris.id},
    'fakeAccount',
    'Eski bir oyuncumuzun adını kullanıyor olabilir.',
  );
  setHoursAgo(world, 6);
  await submitReport(
    emre,
    await postText(
      tolga,
      'Orijinal kramponlar yarı fiyatına! Kaporayı yatırana aynı gün kargo.',
    ),
    'spam',
  );
}

export async function seedModeration(world: SampleWorld): Promise<void> {
  const {server, users} = world;
  setHoursAgo(world, 96);
  await changeModeratorRole(server.createContext(), {
    operation: 'grant',
    email: users.defne.email,
  });
  await seedHiddenShare(world);
  await seedFlaggedChat(world);
  await seedOpenReports(world);
  setHoursAgo(world, 0);
}
