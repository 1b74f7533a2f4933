/** Grants or revokes the moderator role with application default credentials. See docs/moderation.md. */
import {parseArgs} from 'node:util';
import {applicationDefault, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {z} from 'zod/v3';
import {emailSchema} from '../domain/schemas';
import {changeModeratorRole} from './moderatorRole';

const USAGE =
  'Usage: npm run moderator -- <grant|revoke> <e-mail address> --project <project id>';

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(['grant', 'revoke']), emailSchema]),
  values: z.object({project: z.string().min(1)}),
});

async function runScript(): Promise<void> {
  const {data} = argumentsSchema.safeParse(
    parseArgs({allowPositionals: true, options: {project: {type: 'string'}}}),
  );
  if (!data) {
    throw new Error(USAGE);
  }
  const [operation, email] = data.positionals;
  const projectId = data.values.project;
  const db = getFirestore(
    initializeApp({projectId, credential: applicationDefault()}),
  );
  const isChanged = await changeModeratorRole(
    {db, now: Date.now()},
    {operation, email},
  );
  const status =
    operation === 'grant' ? 'is a moderator' : 'is not a moderator';
  console.log(
    `${isChanged ? 'Changed' : 'Unchanged'}: ${email} ${status} in ${projectId}.`,
  );
}

runScript().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
