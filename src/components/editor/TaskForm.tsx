import { useNavigation } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useRef, useState } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { type ScrollView, StyleSheet, View } from 'react-native';

import type { EditorSource } from '@/hooks/editor/useTaskDraft';
import { useTaskEditor } from '@/hooks/editor/useTaskEditor';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import type { AssigneeOptions } from '@/logic/editor/assigneeValues';
import type { TaskFormValues } from '@/logic/editor/formValues';
import { SPACING } from '@/theme';

import { AssigneeSection } from './AssigneeSection';
import { ConflictSheet } from './ConflictSheet';
import { ContentFields } from './ContentFields';
import { EditorMenu } from './EditorMenu';
import { EditScopeNotice } from './EditScopeNotice';
import { ExerciseSection } from './ExerciseSection';
import { SaveFooter } from './SaveFooter';
import { ScheduleSection } from './ScheduleSection';
import { SummaryCard } from './SummaryCard';
import { Screen } from '../shell/Screen';
import { navigateBack } from '../shell/ScreenHeader';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';

export interface TaskFormProps {
  title: string;
  source: EditorSource;
  assigneeOptions: AssigneeOptions;
  showsTemplatesInitially?: boolean;
}

export function TaskForm({ title, source, assigneeOptions, showsTemplatesInitially = false }: TaskFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  // Each offset is the height of the content above the section, since browsers report resizing but not moving.
  const sectionOffsetsRef = useRef({ exercises: 0, schedule: 0 });
  const [isDragging, setIsDragging] = useState(false);
  const { editTarget } = source;
  const { form, isDraftRestored, discardDraft, submitForm, conflict } = useTaskEditor({
    source,
    assigneeOptions,
    // The user can leave while a slow save is in progress.
    onSaved: () => navigation.isFocused() && navigateBack(),
  });

  /** The form itself focuses an invalid text field; the exercise list and the schedule have none. */
  function scrollToError({ taskContent }: FieldErrors<TaskFormValues>): void {
    if (taskContent && !taskContent.exercises) return;
    const { exercises, schedule } = sectionOffsetsRef.current;
    const scheduleOffset = isWideLayout ? 0 : schedule;
    scrollRef.current?.scrollTo({ y: taskContent ? exercises : scheduleOffset, animated: !isMotionReduced });
  }

  return (
    <FormProvider {...form}>
      <Screen
        isFullWidth
        title={title}
        scrollRef={scrollRef}
        isScrollDisabled={isDragging}
        headerActions={<EditorMenu onDiscard={discardDraft} />}
        footer={
          <Row fill gap="xxl">
            {isWideLayout && <Column fill />}
            <SaveFooter
              assigneeOptions={assigneeOptions}
              editTarget={editTarget}
              onSubmit={() => submitForm(scrollToError)}
            />
          </Row>
        }
      >
        <View style={isWideLayout ? styles.twoColumns : styles.oneColumn}>
          <Column
            gap="lg"
            fill={isWideLayout}
            onLayout={(event) => (sectionOffsetsRef.current.schedule = event.nativeEvent.layout.height)}
          >
            <Column
              gap="lg"
              onLayout={(event) => (sectionOffsetsRef.current.exercises = event.nativeEvent.layout.height)}
            >
              {isDraftRestored && (
                <Card isPadded={false}>
                  <Notice
                    isBanner
                    icon={FileClock}
                    message={t('editor.draft.restored')}
                    action={{ label: t('editor.draft.discardShort'), onPress: discardDraft }}
                  />
                </Card>
              )}
              {editTarget && <EditScopeNotice editTarget={editTarget} />}
              <ContentFields showsTemplatesInitially={showsTemplatesInitially} />
            </Column>
            <ExerciseSection onDraggingChange={setIsDragging} />
          </Column>
          <Column gap="lg" fill={isWideLayout}>
            <ScheduleSection canRepeat={!editTarget?.localDate} />
            <AssigneeSection assigneeOptions={assigneeOptions} />
            <SummaryCard assigneeOptions={assigneeOptions} editTarget={editTarget} />
          </Column>
        </View>
      </Screen>
      {conflict && <ConflictSheet {...conflict} assigneeOptions={assigneeOptions} />}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  oneColumn: { gap: SPACING.lg },
  twoColumns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xxl },
});
