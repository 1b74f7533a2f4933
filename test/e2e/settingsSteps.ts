export async function openSettings(phone) {
  await phone.selectTab('Profile');
  await phone.pressButton('Settings');
}

export async function signOutFromSettings(phone) {
  await phone.pressButton('Sign out');
  await phone.pressDialogButton('Sign out');
}
