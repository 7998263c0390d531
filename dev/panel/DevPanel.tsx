import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, SPACING } from '@/theme';

import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';
import { PushSection } from './PushSection';
import { RunSection } from './RunSection';

const SECTIONS = { Logins: LoginSection, Mail: MailSection, Push: PushSection, GPS: RunSection };
type SectionName = keyof typeof SECTIONS;

/** A strip below the app. It takes its own space, so it covers no control. */
export function DevPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [openName, setOpenName] = useState<SectionName | null>(null);
  const OpenSection = openName && SECTIONS[openName];
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      <View role="complementary" aria-label="Dev panel" style={styles.panel}>
        <Row gap="none" style={styles.strip}>
          <AppText variant="label" color="run" fill>
            Dev
          </AppText>
          {(Object.keys(SECTIONS) as SectionName[]).map((name) => (
            <Touchable
              key={name}
              aria-expanded={name === openName}
              onPress={() => setOpenName(name === openName ? null : name)}
              style={styles.tab}
            >
              <AppText variant="captionBold" color={name === openName ? 'run' : 'textSecondary'}>
                {name}
              </AppText>
            </Touchable>
          ))}
        </Row>
        {OpenSection && (
          <ScrollView style={styles.section} contentContainerStyle={styles.sectionContent}>
            <OpenSection />
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  panel: {
    paddingBottom: initialWindowMetrics?.insets.bottom,
    borderTopWidth: 1,
    borderColor: colors.run,
    backgroundColor: colors.background,
  },
  strip: { paddingLeft: SPACING.md },
  tab: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  section: { maxHeight: 220 },
  sectionContent: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
}));
