import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATOR_PROJECT_ID, startFirestoreEmulator } from '../../dev/server/firebaseEmulators';
import { LOOPBACK_HOST } from '../../dev/server/loopbackServer';

const USER_ID = 'user-1';

let emulator;
let environment;

beforeAll(async () => {
  setLogLevel('silent');
  emulator = await startFirestoreEmulator();
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: emulator.port },
  });
});

afterAll(async () => {
  await environment?.cleanup();
  await emulator?.stop();
});

describe.each([
  ['an anonymous client', () => environment.unauthenticatedContext()],
  ['a signed-in client', () => environment.authenticatedContext(USER_ID)],
  [
    'a client with an admin claim',
    () => environment.authenticatedContext('user-2', { admin: true }),
  ],
])('%s', (_clientName, createContext) => {
  describe.each(['users', 'purchases', 'roles', `users/${USER_ID}/purchases`])('in %s', path => {
    let collection;

    beforeAll(async () => {
      await environment.withSecurityRulesDisabled(server =>
        server.firestore().collection(path).doc(USER_ID).set({ ownerId: USER_ID }),
      );
      collection = createContext().firestore().collection(path);
    });

    it.each([
      ['read', () => collection.doc(USER_ID).get()],
      ['list', () => collection.get()],
      ['create', () => collection.add({ ownerId: USER_ID })],
      ['update', () => collection.doc(USER_ID).update({ status: 'active' })],
      ['delete', () => collection.doc(USER_ID).delete()],
    ])('cannot %s', async (_operationName, runOperation) => {
      await expect(runOperation()).rejects.toMatchObject({ code: 'permission-denied' });
    });
  });
});
