export interface PushMessage {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  /** Rejects when the gateway is unreachable or reports a temporary failure. */
  sendPush(message: PushMessage): Promise<'sent' | 'invalidToken'>;
}
