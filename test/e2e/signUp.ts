import {generateId} from '../../dev/server/localServer';

export function generateEmail() {
  return `${generateId()}@example.com`;
}

export async function submitBirthDate(phone, birthDate) {
  await phone.setDateWheel(birthDate);
  await phone.pressButton('Continue');
  await phone.pressDialogButton("Yes, that's right");
}

export async function submitPlayerIdentity(phone, displayName) {
  await phone.getField('Full name').fill(displayName);
  await phone.selectOption('City', 'İstanbul');
  await phone.getByRole('checkbox', 'Winger').click();
  await phone.pressButton('Continue');
}

export async function submitAgreement(phone) {
  await phone.getByRole('checkbox', 'I accept the Terms of Use').click();
  await phone.pressButton('Create my account');
}
