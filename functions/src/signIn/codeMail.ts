import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/logic/api/signIn';
import type { Language } from '@/logic/model/common';

import type { Mail } from '../mail/mailSender';

export function createCodeMail(email: string, code: string, language: Language): Mail {
  const { subject, paragraphs } = {
    en: {
      subject: `${code} is your Homestretch code`,
      paragraphs: [
        'Enter this code in Homestretch to sign in:',
        code,
        `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
        'If you didn’t ask for it, you can ignore this email.',
      ],
    },
    de: {
      subject: `${code} ist dein Homestretch-Code`,
      paragraphs: [
        'Gib diesen Code in Homestretch ein, um dich anzumelden:',
        code,
        `Er gilt einmal und läuft in ${SIGN_IN_CODE_LIFETIME_MINUTES} Minuten ab. Gib ihn an niemanden weiter.`,
        'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
      ],
    },
  }[language];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}
