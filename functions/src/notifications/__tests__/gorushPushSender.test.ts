import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createGorushPushSender } from '../gorushPushSender';

const MESSAGE = {
  token: 'device',
  platform: 'ios',
  title: 'Core',
  body: 'Due in 60 minutes.',
  data: { teamId: 'u17' },
  expiresAt: 1_800_003_600_000,
};
const COMMON_FIELDS = {
  tokens: ['device'],
  title: 'Core',
  message: 'Due in 60 minutes.',
  priority: 'high',
  sound: 'default',
};

let sender, lastRequest, reply;

const server = createServer(async (request, response) => {
  lastRequest = { url: request.url, authorization: request.headers.authorization, body: await json(request) };
  response.writeHead(reply.status, { Connection: 'close' }).end(JSON.stringify(reply.body));
});

function createFailureReply(error) {
  return {
    status: 200,
    body: { success: 'ok', counts: 1, logs: [{ type: 'failed-push', platform: 'ios', error }] },
  };
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  sender = createGorushPushSender(
    `http://user:p%40ss@127.0.0.1:${server.address().port}/api/push`,
    'app.homestretch',
  );
});
beforeEach(() => {
  reply = { status: 200, body: { success: 'ok', counts: 1, logs: [] } };
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => once(server.close(), 'close'));

test('an iOS message names the topic and nests its data under body', async () => {
  expect(await sender.sendPush(MESSAGE)).toBe('sent');
  expect(lastRequest).toEqual({
    url: '/api/push',
    authorization: `Basic ${btoa('user:p@ss')}`,
    body: {
      notifications: [
        {
          ...COMMON_FIELDS,
          platform: 1,
          topic: 'app.homestretch',
          push_type: 'alert',
          expiration: 1_800_003_600,
          data: { body: { teamId: 'u17' } },
        },
      ],
    },
  });
});

test('an Android message names the channel and its time to live', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  await sender.sendPush({ ...MESSAGE, platform: 'android' });
  expect(lastRequest.body.notifications).toEqual([
    {
      ...COMMON_FIELDS,
      platform: 2,
      data: { teamId: 'u17' },
      android: { ttl: '3600s', notification: { channel_id: 'training' } },
    },
  ]);
});

test.each(['BadDeviceToken', 'Unregistered', 'Requested entity was not found.', 'InvalidRegistration'])(
  'error "%s" marks the token invalid',
  async (error) => {
    reply = createFailureReply(error);
    expect(await sender.sendPush(MESSAGE)).toBe('invalidToken');
  },
);

test.each([
  ['ExpiredProviderToken', createFailureReply('ExpiredProviderToken')],
  ['max capacity reached', createFailureReply('max capacity reached')],
  ['status 502', { status: 502, body: {} }],
  ['platform ios disabled', { status: 200, body: { success: 'ok', counts: 0, logs: [] } }],
])('"%s" rejects, so that the message is retried', async (expectedMessage, failureReply) => {
  reply = failureReply;
  await expect(sender.sendPush(MESSAGE)).rejects.toThrow(expectedMessage);
});
