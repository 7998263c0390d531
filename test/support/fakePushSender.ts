/** Records messages in memory. `outcomesByToken` makes a token `'invalidToken'` or `'failure'`. */
export function createFakePushSender() {
  const sender = {
    messages: [],
    attemptCount: 0,
    outcomesByToken: {},
    async sendPush(message) {
      sender.attemptCount += 1;
      const outcome = sender.outcomesByToken[message.token] ?? 'sent';
      if (outcome === 'failure') throw new Error('The fake push gateway is set to fail');
      if (outcome === 'sent') sender.messages.push(message);
      return outcome;
    },
  };
  return sender;
}
