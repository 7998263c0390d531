import { reloadAppAsync } from 'expo';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { getAppVersionPath, phonePlatformSchema } from '@/logic/account/appVersion';
import { getServices } from '@/services';
import { useSessionState } from '@/store/session';

import { useInbox } from './useInbox';
import { tapNotification, usePhoneSettings } from '../fakes/accountFakes';
import { HOST, PORTS, PROJECT_ID } from '../settings';

const VISIBLE_MESSAGE_COUNT = 20;
const NEWER_VERSION = '99.0.0';
const DOCUMENTS_URL = `http://${HOST}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
const SWITCHES = [
  { field: 'isPhone', label: 'Act as a phone' },
  { field: 'isRegistrationFailing', label: 'Fail registration' },
] as const;

/** Writes what an operator would, with the emulator's admin token, and restarts the app. */
async function publishVersion(latest: string, mandatory = false): Promise<void> {
  for (const platform of phonePlatformSchema.options) {
    const fields = {
      platform: { stringValue: platform },
      latest: { stringValue: latest },
      mandatory: { booleanValue: mandatory },
      storeUrl: { stringValue: getServices().config.linkOrigin },
    };
    await fetch(`${DOCUMENTS_URL}/${getAppVersionPath(platform)}`, {
      method: 'PATCH',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ fields }),
    });
  }
  await reloadAppAsync();
}

export function PushSection() {
  const messages = useInbox('push');
  const settings = usePhoneSettings();
  const userId = useSessionState((state) => state.session?.userId);
  return (
    <>
      <ScrollView horizontal>
        <Row>
          {SWITCHES.map(({ field, label }) => (
            <Chip
              key={field}
              role="checkbox"
              label={label}
              isSelected={settings[field]}
              onPress={() => {
                usePhoneSettings.setState({ [field]: !settings[field] });
                void reloadAppAsync();
              }}
            />
          ))}
          <Button
            variant="secondary"
            isCompact
            label="Publish update"
            onPress={() => publishVersion(NEWER_VERSION)}
          />
          <Button
            variant="secondary"
            isCompact
            label="Publish mandatory update"
            onPress={() => publishVersion(NEWER_VERSION, true)}
          />
          <Button
            variant="secondary"
            isCompact
            label="Withdraw update"
            onPress={() => publishVersion(getServices().installedApp.version)}
          />
        </Row>
      </ScrollView>
      {messages.length === 0 ? (
        <AppText color="textSecondary">
          No push messages yet. Turn on notifications as the player, then assign a task as the coach.
        </AppText>
      ) : (
        <ListCard>
          {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ title, body, data }, index) => (
            <ListRow
              key={index}
              title={title}
              subtitle={`${body}\nTo ${data.userId}`}
              onPress={data.userId === userId ? () => tapNotification(data) : undefined}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
