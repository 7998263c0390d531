import type { ServerDependencies } from '@functions/context';
import { createSmtpMailSender } from '@functions/mail/mailSender';

import { HOST, PORTS } from '../settings';

export function createDevDependencies(): ServerDependencies {
  return {
    mailSender: createSmtpMailSender(`smtp://${HOST}:${PORTS.smtp}`, 'Homestretch <no-reply@example.com>'),
    pushSender: null,
    feedbackAddress: 'makers@example.com',
  };
}
