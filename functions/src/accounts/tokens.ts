import type {Auth, DecodedIdToken, UserRecord} from 'firebase-admin/auth';

/**
 * Returns the token's user id if it was issued for a redeemed e-mail code. Only
 * this server can sign the custom token that such a session starts with.
 */
export function getVerifiedUserId(token: DecodedIdToken): string | null {
  return token.firebase.sign_in_provider === 'custom' ? token.uid : null;
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Idempotent. `deleteUsers` is unsuitable: it allows one request a second and resolves on a failure. */
export async function deleteAuthUser(
  auth: Auth,
  userId: string,
): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) {
      throw error;
    }
  }
}

export async function findAuthUser(
  auth: Auth,
  identifier: {email: string} | {uid: string},
): Promise<UserRecord | undefined> {
  const {users} = await auth.getUsers([identifier]);
  return users[0];
}

/**
 * Returns the Auth user of a verified `email`. An unverified record was created
 * by someone who did not prove the address, so it is replaced under a new uid.
 */
export async function getOrCreateAuthUser(
  auth: Auth,
  email: string,
): Promise<UserRecord> {
  const existingUser = await findAuthUser(auth, {email});
  if (existingUser?.emailVerified) {
    return existingUser;
  }
  if (existingUser) {
    await deleteAuthUser(auth, existingUser.uid);
  }
  try {
    return await auth.createUser({email, emailVerified: true});
  } catch (error) {
    if (hasErrorCode(error, 'auth/email-already-exists')) {
      // A concurrent sign-in created the user first.
      return getOrCreateAuthUser(auth, email);
    }
    throw error;
  }
}
