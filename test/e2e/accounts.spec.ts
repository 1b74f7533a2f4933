import {expect, test} from './fixtures';
import {waitForMail} from './phone';
import {
  generateEmail,
  submitAgreement,
  submitBirthDate,
  submitPlayerIdentity,
} from './signUp';

test('check 1: a 14-year-old cannot register', async ({server, openPhone}) => {
  const email = generateEmail();
  const phone = await openPhone({email});

  await submitBirthDate(phone, server.getBirthDate(14));

  await expect(
    phone.getText('You must be at least 15 to join Verkaç.'),
  ).toBeVisible();
  expect((await server.auth.getUsers([{email}])).users).toEqual([]);
  await phone.auditScreen('underage');
  await phone.pressButton('Done');
  await expect(phone.getField('E-mail')).toHaveValue('');
});

test('check 2: a 16-year-old waits until the guardian consents', async ({
  server,
  openPhone,
}) => {
  const [email, guardianEmail] = [generateEmail(), generateEmail()];
  const phone = await openPhone({email});
  const {uid} = await server.auth.getUserByEmail(email);
  await phone.setDateWheel(server.getBirthDate(16));
  await phone.auditScreen('onboarding-birth-date');
  await submitBirthDate(phone, server.getBirthDate(16));
  await expect(phone.getField('Full name')).toBeVisible();
  await phone.auditScreen('onboarding-identity');
  await submitPlayerIdentity(phone, 'Ayşe Güneş');
  await phone.getField("Guardian's e-mail").fill(guardianEmail);
  await phone.auditScreen('onboarding-agreement');
  await submitAgreement(phone);

  await expect(phone.getText('Waiting for consent')).toBeVisible();
  await expect(phone.getByRole('tab')).toHaveCount(0);
  expect((await server.readData(`users/${uid}`)).accountState).toBe(
    'pending_consent',
  );
  await phone.auditScreen('consent-pending');

  const guardian = await openPhone(null, {
    path: await waitForMail(guardianEmail, /http\S+/),
  });
  await guardian.getField('Your full name').fill('Nermin Güneş');
  await guardian.auditScreen('consent-page');
  await guardian.pressButton('I am the guardian and I consent');

  await expect(guardian.getText('The account is open')).toBeVisible();
  await expect(phone.getByRole('tab', 'Matches')).toBeVisible();
  expect((await server.readData(`users/${uid}`)).accountState).toBe('active');
});

test('a wrong code shows the tries left, and a pasted code with spaces signs in', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await expect(phone.getField('E-mail')).toBeVisible();
  await phone.auditScreen('welcome');
  const code = await phone.requestCode(` ${generateEmail().toUpperCase()} `);

  await phone
    .getField('Sign-in code')
    .fill(code === '111111' ? '222222' : '111111');
  await expect(phone.getText('Wrong code. Tries left: 4.')).toBeVisible();
  await phone.auditScreen('code');

  await phone
    .getField('Sign-in code')
    .fill(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(phone.getText('When were you born?')).toBeVisible();
});

test('a stalled sign-in times out after 15 s, keeps the address and can be retried', async ({
  openPhone,
}) => {
  const email = generateEmail();
  const phone = await openPhone();
  await phone.page.clock.install();
  await phone.page.route('**/api', () => undefined, {times: 1});
  await phone.getField('E-mail').fill(email);
  await phone.pressButton('Continue');
  await expect(phone.getButton('Continue')).toHaveAttribute(
    'aria-busy',
    'true',
  );

  await phone.page.clock.fastForward(15_000);

  await expect(phone.getText(/didn't answer in time/)).toBeVisible();
  await expect(phone.getField('E-mail')).toHaveValue(email);
  await phone.pressButton('Try again');
  await expect(phone.getField('Sign-in code')).toBeVisible();
});

test('the session survives a restart and ends at sign-out', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(
    await server.createUser({age: 16, isConsentPending: true}),
  );
  await expect(phone.getText('Waiting for consent')).toBeVisible();

  await phone.page.reload();
  await phone.pressButton('Sign out');
  await phone.pressDialogButton('Sign out');
  await expect(phone.getField('E-mail')).toBeVisible();
  await phone.page.reload();

  await expect(phone.getField('E-mail')).toHaveValue('');
});
