import type {PushGateway, PushMessage} from '../src/platform/notices';

export const TEST_PUSH_TOKEN = 'verkac-test-push-token';

interface FixedTokenGateway extends PushGateway {
  /** The test helper: delivers `message` as a push vendor would. */
  emitMessage(message: PushMessage): void;
}

/** Adds a fixed token and a test helper to `baseGateway`, which supplies the permission. */
export function createFixedTokenGateway(
  baseGateway: PushGateway,
): FixedTokenGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    permission: () => baseGateway.permission(),
    async register() {
      await baseGateway.register();
      return (await baseGateway.permission()) === 'granted'
        ? TEST_PUSH_TOKEN
        : null;
    },
    onMessage(handler) {
      handlers.add(handler);
      const unsubscribe = baseGateway.onMessage(handler);
      return () => {
        handlers.delete(handler);
        unsubscribe();
      };
    },
    emitMessage: message => handlers.forEach(handler => handler(message)),
  };
}
