import {once} from 'node:events';
import {after} from 'node:test';
import express from 'express';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';
import {HOST} from '../../dev/environment';
import {generateId, LocalServer} from '../../dev/server/localServer';
import {readStack} from '../../dev/server/stack';
import {createWebApp} from '../../functions/src/runtime/webApp';
import {registerProject} from './projectRegistry';

setLogLevel('silent');

/**
 * The server in this process, on an emulator project of its own. Nothing runs
 * in the background: call `runBackgroundWork` or `runSweep`.
 */
export class TestServer extends LocalServer {
  mails;
  cleanups = [];

  constructor(
    stack = readStack(),
    projectId = `demo-${generateId().slice(0, 20)}`,
  ) {
    const mails = [];
    super(stack, projectId, {
      async send(mail) {
        mails.push(mail);
      },
    });
    this.mails = mails;
    registerProject(this.stack, this.projectId);
  }

  createUsers(count, options?) {
    return Promise.all(
      Array.from({length: count}, () => this.createUser(options)),
    );
  }

  async readNoticeKinds(user) {
    const {docs} = await this.db
      .collection('notices')
      .where('recipientId', '==', user.id)
      .get();
    return docs.map(notice => notice.get('kind')).sort();
  }

  getMailsTo(address) {
    return this.mails.filter(mail => mail.to === address);
  }

  /** Returns a client SDK Firestore under the rules, signed in as `userId` or signed out for null. */
  createClientDb(userId, tokenClaims = {}) {
    const app = initializeApp({projectId: this.projectId}, generateId());
    const db = getFirestore(app);
    const mockUserToken = userId ? {sub: userId, ...tokenClaims} : undefined;
    connectFirestoreEmulator(db, HOST, this.stack.ports.firestore, {
      mockUserToken,
    });
    this.cleanups.push(() => deleteApp(app));
    return db;
  }

  /** Serves the `web` function, with the body parsing of Cloud Functions, and returns its URL. */
  async startWeb() {
    const options = {
      limit: '32mb',
      verify: (request, _response, body) =>
        Object.assign(request, {rawBody: body}),
    };
    const httpServer = express()
      .use(
        express.json(options),
        express.urlencoded({...options, extended: true}),
      )
      .use(
        express.raw({...options, type: '*/*'}),
        createWebApp(this.dependencies),
      )
      .listen(0, HOST);
    await once(httpServer, 'listening');
    this.cleanups.push(() => httpServer.close().closeAllConnections());
    this.dependencies.config.publicUrl = `http://${HOST}:${httpServer.address().port}`;
    return this.dependencies.config.publicUrl;
  }

  async close() {
    await Promise.all(this.cleanups.map(runCleanup => runCleanup()));
    await super.close();
  }
}

/** Creates a server that closes after the enclosing file, suite or `testContext`. */
export function createTestServer(testContext?) {
  const server = new TestServer();
  const closeServer = () => server.close();
  if (testContext) {
    testContext.after(closeServer);
  } else {
    after(closeServer);
  }
  return server;
}
