import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

import { useInbox } from './useInbox';

const VISIBLE_MAIL_COUNT = 10;

export function MailSection() {
  const mails = useInbox('mail');
  if (mails.length === 0)
    return <AppText color="textSecondary">No mail yet. Sign-in codes and feedback arrive here.</AppText>;
  return mails.slice(0, VISIBLE_MAIL_COUNT).map((mail, index) => (
    <Card key={index}>
      <AppText variant="caption" color="textSecondary">
        To {mail.to}
      </AppText>
      <AppText variant="bodyBold" selectable>
        {mail.subject}
      </AppText>
      <AppText variant="caption" selectable>
        {mail.text.trim()}
      </AppText>
    </Card>
  ));
}
