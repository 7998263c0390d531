import { useSocialSignIn } from '@/hooks/settings/useSocialSignIn';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';

/** Renders nothing where no provider is configured. Without `onError`, a failure shows a toast. */
export function SocialSignInButtons({ onError }: { onError?: (error: unknown) => void }) {
  const { t } = useTranslation();
  const { google, apple, signInWithProvider, isPending } = useSocialSignIn(onError);
  if (!google && !apple) return null;
  return (
    <Column>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('settings.social.separator')}
      </AppText>
      {apple && <apple.Button onPress={() => signInWithProvider(apple)} />}
      {google && (
        <Button
          variant="secondary"
          label={t('settings.social.google')}
          isPending={isPending}
          onPress={() => signInWithProvider(google)}
        />
      )}
    </Column>
  );
}
