import type { Mail } from '@functions/mail/mailSender';
import type { PushMessage } from '@functions/notifications/pushSender';

import { DEV_SERVER_URL } from '../settings';

export interface InboxMessages {
  mail: Mail;
  push: PushMessage;
}

/** Latest first. */
export async function fetchInbox<Name extends keyof InboxMessages>(
  name: Name,
): Promise<InboxMessages[Name][]> {
  return (await fetch(`${DEV_SERVER_URL}/${name}`)).json();
}

export async function addInboxMessage<Name extends keyof InboxMessages>(
  name: Name,
  message: InboxMessages[Name],
): Promise<void> {
  await fetch(`${DEV_SERVER_URL}/${name}`, { method: 'POST', body: JSON.stringify(message) });
}
