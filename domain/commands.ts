import type {z} from 'zod/v3';
import type {ResultOf} from './command';
import {accountsCommands} from './accounts/commands';
import {announcementsCommands} from './announcements/commands';
import {blocksCommands} from './blocks/commands';
import {clubsCommands} from './clubs/commands';
import {endorsementsCommands} from './endorsements/commands';
import {feedCommands} from './feed/commands';
import {matchesCommands} from './matches/commands';
import {mediaCommands} from './media/commands';
import {messagesCommands} from './messages/commands';
import {moderationCommands} from './moderation/commands';
import {noticesCommands} from './notices/commands';
import {profilesCommands} from './profiles/commands';
import {scoutingCommands} from './scouting/commands';
import {settingsCommands} from './settings/commands';

export const commands = {
  ...accountsCommands,
  ...announcementsCommands,
  ...blocksCommands,
  ...clubsCommands,
  ...endorsementsCommands,
  ...feedCommands,
  ...matchesCommands,
  ...mediaCommands,
  ...messagesCommands,
  ...moderationCommands,
  ...noticesCommands,
  ...profilesCommands,
  ...scoutingCommands,
  ...settingsCommands,
};

type Commands = typeof commands;

export type CommandName = keyof Commands;
export type CommandInput<Name extends CommandName> = z.input<
  Commands[Name]['input']
>;
/** What a handler receives: the input after validation and normalisation. */
export type ParsedInput<Name extends CommandName> = z.output<
  Commands[Name]['input']
>;
export type CommandResult<Name extends CommandName> = ResultOf<Commands[Name]>;
