import type {Account} from '../domain/accounts/types';
import {isMinorAt} from '../domain/age';
import {getAccounts, updateAccount} from '../functions/src/accounts/store';
import type {Context} from '../functions/src/core/context';
import {readQuery} from '../functions/src/core/firestore';
import {writeAuditEntry} from '../functions/src/moderation/auditLog';

interface RoleChange {
  operation: 'grant' | 'revoke';
  /** Normalised by `emailSchema`. */
  email: string;
}

function assertEligible(
  {email, role, birthDate, accountState}: Account,
  now: number,
): void {
  if (role !== 'player') {
    throw new Error(
      `${email} has the role "${role}". Only a player can become a moderator.`,
    );
  }
  if (isMinorAt(birthDate, now)) {
    throw new Error(
      `${email} is under 18. Only an adult can become a moderator.`,
    );
  }
  if (accountState !== 'active') {
    throw new Error(
      `${email} has the state "${accountState}". Only an active account can become a moderator.`,
    );
  }
}

/** Returns false, and logs nothing, if the role is already as requested. */
export function changeModeratorRole(
  {db, now}: Pick<Context, 'db' | 'now'>,
  {operation, email}: RoleChange,
): Promise<boolean> {
  const isGrant = operation === 'grant';
  return db.runTransaction(async transaction => {
    const [account] = await readQuery(
      getAccounts(db)
        .where('email', '==', email)
        .where('accountState', 'in', ['active', 'pending_consent', 'suspended'])
        .limit(1),
      transaction,
    );
    if (!account) {
      throw new Error(`No account has the e-mail address ${email}.`);
    }
    if ((account.role === 'moderator') === isGrant) {
      return false;
    }
    if (isGrant) {
      assertEligible(account, now);
    }
    updateAccount(db, transaction, account, {
      role: isGrant ? 'moderator' : 'player',
    });
    writeAuditEntry({db, now, callerId: null}, transaction, {
      action: isGrant ? 'grantModerator' : 'revokeModerator',
      subjectId: account.id,
    });
    return true;
  });
}
