import type {LocalServer} from '../server/localServer';
import {seedAccounts} from './accounts';
import {seedClubs} from './clubs';
import {seedEndorsements} from './endorsements';
import {seedFeed} from './feed';
import {seedMatches} from './matches';
import {seedMessages} from './messages';
import {seedModeration} from './moderation';
import {markOldNoticesRead} from './notices';
import {seedProfiles} from './profiles';

/** Creates the sample data through the server's own commands. */
export async function seedSampleWorld(server: LocalServer): Promise<void> {
  const world = await seedAccounts(server);
  await seedProfiles(world);
  await seedFeed(world);
  await seedMatches(world);
  await seedMessages(world);
  await seedClubs(world);
  await seedEndorsements(world);
  await seedModeration(world);
  await server.runBackgroundWork();
  await markOldNoticesRead(world);
}
