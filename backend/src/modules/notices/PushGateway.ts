/** The firm's connection to a push service. A rejected promise makes the caller retry. */
export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(token: string): Promise<void>;
  /** The device tokens of each person are in the `pushTokens` of their staff document. */
  send(staffIds: string[], title: string, body: string): Promise<void>;
}
