import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createSmtpMailSender } from './mail/mailSender';

const region = defineString('FUNCTIONS_REGION', { default: 'europe-west1' });
const smtpUrl = defineSecret('SMTP_URL');
const mailFromAddress = defineString('MAIL_FROM_ADDRESS');
const feedbackAddress = defineString('FEEDBACK_ADDRESS');

setGlobalOptions({ region, secrets: [smtpUrl], memory: '512MiB' });

module.exports = createFunctions(() => ({
  mailSender: createSmtpMailSender(smtpUrl.value(), mailFromAddress.value()),
  pushSender: null,
  feedbackAddress: feedbackAddress.value(),
}));
