import type {LegalText} from './types';

export const privacyEn: LegalText = {
  title: 'Privacy Notice',
  summary:
    'This notice says which of your data we process and why, as Article 10 of Turkey’s Personal Data Protection Law No. 6698 (KVKK) requires. Verkaç is free, shows no ads and does not sell your data.',
  sections: [
    {
      heading: 'What we process',
      text: 'We collect data electronically and by automated means, from what is entered in the app and on our web pages. We do not ask for your phone number, your contacts or your device’s location.',
      items: [
        'Account: your e-mail address, birth date, account type and settings, and when you accepted the terms and were given this notice.',
        'Profile: your name, photo, city, positions, foot, height, weight, availability, description and career. For clubs, also verification documents.',
        'Content: your shares, comments and messages. We remove the location from photos and videos before publishing them.',
        'Activity: follows, likes, matches and pitch addresses, match alerts, applications, rosters, endorsements, blocks and notifications.',
        'Safety: reports and moderators’ decisions; a keyed hash of your IP address, to limit requests for codes; server access logs; error reports with identifying details removed.',
        'If you are under 18: your guardian’s e-mail address, the name they typed when consenting, and the date of consent.',
      ],
    },
    {
      heading: 'Purposes and legal grounds',
      items: [
        'Opening your account, showing your profile, connecting you with matches and clubs, and delivering messages and notifications: making and performing a contract (Art. 5/2-c).',
        'Applying the age rules, preventing abuse, reviewing reports and fixing errors: legitimate interest (Art. 5/2-f).',
        'Recording a guardian’s consent and acceptance of the terms: establishing and protecting a right (Art. 5/2-e).',
        'Answering requests from competent authorities: legal obligation (Art. 5/2-ç).',
      ],
    },
    {
      heading: 'Who sees what',
      items: [
        'Your e-mail address and birth date are shown to no user. Clubs can see your age when scouting and in your application.',
        'Profiles and shares of adults and clubs are open to visitors and search engines unless turned off in Settings. Those of under-18s are always closed to them.',
        'Only the organiser and approved players see a pitch address. Only you see who endorsed you.',
        'Messages are not end-to-end encrypted. Moderators see a reported message and the few before it.',
      ],
    },
    {
      heading: 'Automatic checks',
      text: 'In chats that hold both an adult and someone under 18, messages are scanned for phone numbers, e-mail addresses and social media handles, and a match is reported to moderators. Endorsements from new accounts, or many in a short time, are held for review. A moderator makes the final decision.',
    },
    {
      heading: 'Recipients and transfer abroad',
      text: 'Your data is stored outside Turkey, which is a transfer abroad under Article 9 of the Law. The recipients are:',
      items: [
        'Google (Firebase): the database and servers are in Germany (Frankfurt), and the sign-in service that holds your e-mail address is in the United States.',
        'Sentry: for error reports, in the United States or the European Union.',
        'The providers that deliver our e-mail and host our file server.',
        'Competent public authorities, on a lawful request.',
      ],
    },
    {
      heading: 'How long we keep it',
      items: [
        'Your account and content, until you delete them. Notifications, 60 days. Sign-in codes, 10 minutes.',
        'When you delete your account, your profile disappears at once and your data is erased within 30 days. Your messages then read “deleted”. A dated record of the erasure remains, with no personal data.',
        'An account that never gets a guardian’s consent is erased 30 days after sign-up. No account is opened for anyone under 15, and their sign-in record is deleted at once.',
        'The copy of reported content is erased when the report is settled, and within 30 days if you delete your account.',
        'What you last saw and your drafts are kept on your phone for offline use, and erased when you sign out.',
      ],
    },
    {
      heading: 'Your rights',
      text: 'You can download your data and delete your account in Settings. For your rights under Article 11 of the Law, write to the address below; we answer within 30 days. If the answer does not satisfy you, you can complain to the Personal Data Protection Board. You have the right:',
      items: [
        'To learn whether your data is processed, for what purpose and whether it is used for that purpose, and to ask for information about it.',
        'To know who receives it, in Turkey and abroad.',
        'To have it corrected or erased, and to have the recipients told.',
        'To object to a result against you that comes solely from automated analysis.',
        'To claim compensation for damage caused by unlawful processing.',
      ],
    },
  ],
  operatorHeading: 'Data controller',
};
