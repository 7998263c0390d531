import { useEffect, useState } from 'react';

import { ignoreError } from '@/logic/async';

import { fetchInbox, type InboxMessages } from '../server/inboxClient';

const POLL_INTERVAL_MS = 1000;

/** The messages that the dev server has received, latest first. */
export function useInbox<Name extends keyof InboxMessages>(name: Name): InboxMessages[Name][] {
  const [messages, setMessages] = useState<InboxMessages[Name][]>([]);
  useEffect(() => {
    const pollInbox = () => void fetchInbox(name).then(setMessages, ignoreError);
    pollInbox();
    const timer = setInterval(pollInbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [name]);
  return messages;
}
