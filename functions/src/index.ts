import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createSmtpMailSender } from './mail/mailSender';
import { createGorushPushSender } from './notifications/gorushPushSender';

const region = defineString('FUNCTIONS_REGION', { default: 'europe-west1' });
const smtpUrl = defineSecret('SMTP_URL');
const mailFromAddress = defineString('MAIL_FROM_ADDRESS');
const feedbackAddress = defineString('FEEDBACK_ADDRESS');
// A secret, because it holds credentials. Secrets cannot be empty, so the value `none` turns push off.
const pushGatewayUrl = defineSecret('PUSH_GATEWAY_URL');
const applicationId = defineString('APPLICATION_ID', { default: 'app.homestretch' });

setGlobalOptions({ region, secrets: [smtpUrl, pushGatewayUrl], memory: '512MiB' });

module.exports = createFunctions(() => ({
  mailSender: createSmtpMailSender(smtpUrl.value(), mailFromAddress.value()),
  pushSender:
    pushGatewayUrl.value().trim() === 'none'
      ? null
      : createGorushPushSender(pushGatewayUrl.value(), applicationId.value()),
  feedbackAddress: feedbackAddress.value(),
}));
