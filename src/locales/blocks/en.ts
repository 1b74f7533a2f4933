import type {BlocksRefusalCode} from '../../../domain/blocks/refusals';
import type tr from './tr';

export default {
  title: 'Blocked accounts',
  block: 'Block',
  unblock: 'Unblock',
  blockedOn: 'Blocked: {{day}}',
  confirm: {
    block: {
      title: 'Block {{name}}?',
      message:
        "They can't see your profile, write to you or join your matches. Following ends both ways, and they leave the upcoming matches that you organise. We don't tell them.",
    },
    unblock: {
      title: 'Unblock this account?',
      message:
        "{{name}} can see your profile and write to you again. Ended follows don't come back.",
    },
  },
  done: {block: 'Blocked.', unblock: 'Unblocked.'},
  empty: {
    title: "You haven't blocked anyone",
    message:
      'If someone bothers you, block them from the menu on their profile or in your chat.',
  },
} satisfies typeof tr;

export const refusals: Record<BlocksRefusalCode, string> = {};
