import type { ServerDependencies } from '@functions/context';
import { createSmtpMailSender } from '@functions/mail/mailSender';

import { addInboxMessage } from '../server/inboxClient';
import { HOST, PORTS } from '../settings';

export function createDevDependencies(): ServerDependencies {
  return {
    mailSender: createSmtpMailSender(`smtp://${HOST}:${PORTS.smtp}`, 'Homestretch <no-reply@example.com>'),
    pushSender: { sendPush: (message) => addInboxMessage('push', message).then(() => 'sent') },
    feedbackAddress: 'makers@example.com',
  };
}
