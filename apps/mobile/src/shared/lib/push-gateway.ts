export type PushMessage = {
  title: string;
  body: string;
  target: { kind: 'accrual' | 'vote' | 'thread'; id: string };
};

export type PushGateway = {
  /** Ties this phone to the session that `token` names. */
  register: (token: string) => Promise<void>;
  /** Returns a function that unsubscribes. */
  onMessage: (callback: (message: PushMessage) => void) => () => void;
};

/** No push vendor is chosen, so the released app receives no push messages. */
export const emptyPushGateway: PushGateway = {
  register: () => Promise.resolve(),
  onMessage: () => () => undefined,
};
