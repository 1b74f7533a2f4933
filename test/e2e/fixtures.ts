import {expect, test as baseTest} from '@playwright/test';
import {LocalServer} from '../../dev/server/localServer';
import {readStack} from '../../dev/server/stack';
import {Phone} from './phone';

export {expect};

export const test = baseTest.extend({
  /** Prepares data through the real commands. The Functions emulator runs the triggers. */
  async server({}, provideFixture) {
    const server = new LocalServer(readStack());
    await provideFixture(server);
    await server.close();
  },

  /** `openPhone(user?, {path, ...contextOptions}?)` opens the app in a new browser context and signs `user` in. */
  async openPhone({browser}, provideFixture) {
    const phones = [];
    await provideFixture(async (user, {path = '/', ...contextOptions} = {}) => {
      const context = await browser.newContext(contextOptions);
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.page.goto(path);
      if (user) {
        await phone.signIn(user.email);
      }
      return phone;
    });
    const consoleErrors = phones.flatMap(phone => phone.getUnexpectedErrors());
    await Promise.all(phones.map(phone => phone.close()));
    expect([...new Set(consoleErrors)], 'unexpected console errors').toEqual(
      [],
    );
  },
});
