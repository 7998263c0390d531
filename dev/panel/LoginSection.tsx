import { randomUUID } from 'expo-crypto';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';

import { TEST_USERS } from '../seed/testUsers';
import { signInAsTestUser } from '../testLogin';

export function LoginSection() {
  return (
    <Row wrap>
      {Object.entries(TEST_USERS).map(([role, { userId }]) => (
        <Button
          key={role}
          variant="secondary"
          isCompact
          label={`As ${role}`}
          onPress={() => signInAsTestUser(userId)}
        />
      ))}
      <Button
        variant="secondary"
        isCompact
        label="As new user"
        onPress={() => signInAsTestUser(randomUUID())}
      />
    </Row>
  );
}
