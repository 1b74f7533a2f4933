import type {MessagesRefusalCode} from '../../../domain/messages/refusals';
import type tr from './tr';

export default {
  chats: 'Conversations',
  newMessage: 'New message',
  unavailableUser: 'Unavailable account',
  you: 'You',
  presets: {
    playTogether: 'Want to play together?',
    availableThisWeek: 'Are you available this week?',
    trial: 'Interested in a trial?',
  },
  list: {
    emptyTitle: 'No conversations yet',
    emptyMessage:
      'Send a message request from a profile, or join a match. Your chats appear here.',
    findPeople: 'Find players',
    noMessages: 'No messages yet',
    unread: '{{total}} unread',
  },
  requests: {
    title: 'Requests',
    accept: 'Accept',
    decline: 'Decline',
    hint: "No chat starts until you accept. Someone you decline can't send another request for 30 days.",
    emptyTitle: 'No requests waiting',
    emptyMessage:
      'People who want to write to you send a request first. No chat starts until you accept.',
    sheetTitle: 'Message request',
    choosePreset: 'Choose a message. The chat starts once {{name}} accepts.',
    crossing: '{{name}} has already sent you a request.',
    send: 'Send request',
    sent: 'Your request was sent.',
    button: {
      none: 'Message request',
      sent: 'Request sent',
      received: 'Answer request',
      accepted: 'Message',
    },
  },
  chat: {
    title: 'Chat',
    matchTitle: 'Match chat',
    memberCount_one: '{{count}} player',
    memberCount_other: '{{count}} players',
    members: 'People in this chat',
    viewMatch: 'View match',
    viewProfile: 'View profile',
    joined: '{{name}} joined the squad',
    youJoined: 'You joined the squad',
    emptyTitle: 'Write the first message',
    emptyMessage: 'Only the organiser and approved players see this chat.',
    loadOlder: 'Earlier messages',
    input: 'Write a message',
    send: 'Send',
    youBlocked: 'You blocked this account. The chat is read-only.',
  },
  message: {
    deleted: 'deleted',
    hidden: 'A moderator hid this message',
    blocked: 'Message from someone you blocked',
    reveal: 'Show',
    sending: 'Sending',
    waiting: 'Waiting for a connection',
    sent: 'Sent',
    refused: 'Not sent',
    discard: 'Discard',
    flaggedOwn:
      'Someone in this chat is under 18. Your message has contact details: it was delivered, and moderators will review it.',
    flaggedForMinor:
      "This message has contact details, so moderators will review it. You don't have to move the chat elsewhere. If it feels wrong, block them and tell an adult you trust.",
  },
  contactWarning: {
    title: 'Sharing contact details?',
    message:
      "There is an adult in this chat. It's safer to keep your phone number, e-mail and accounts to yourself. If you send this, moderators will review it too.",
    confirm: 'Send anyway',
    cancel: 'Edit message',
  },
} satisfies typeof tr;

export const refusals: Record<MessagesRefusalCode, string> = {
  chatAlreadyOpen: 'You already have a chat. Open it from Messages.',
  chatClosed: 'This chat is read-only.',
  chatExpired:
    'This chat is read-only. A match chat with both adults and under-18s closes 48 hours after kick-off.',
  chatNeedsMutualFollow:
    'This chat is read-only. An adult and someone under 18 can write one to one only while they follow each other.',
  chatNotAvailable: "This chat isn't available.",
  messageRequestDeclined:
    "Your last request wasn't accepted. You can send another: {{retryTime}}.",
  messageRequestIncoming:
    'They have already sent you a request. Accept it to start the chat.',
  messageRequestNeedsMutualFollow:
    'An adult and someone under 18 can message only if they follow each other.',
  messageRequestNotAvailable: 'This request is no longer open.',
  messageRequestPending: 'Your earlier request is still waiting for an answer.',
  messageRequestsClosed:
    "This account isn't taking message requests from you at the moment.",
};
