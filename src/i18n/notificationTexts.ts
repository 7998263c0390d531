import { KIND_DEFINITIONS } from '@/logic/kinds';
import type { Language } from '@/logic/model/common';
import type { TaskContent } from '@/logic/model/taskContent';
import type { NotificationText } from '@/logic/notifications/content';
import type { TaskChangeType } from '@/logic/notifications/taskChanges';
import { truncateText } from '@/logic/text';
import { MINUTE_MS } from '@/logic/time';

// The functions bundle this module too, so it uses neither i18next nor the device's locale.

const en = {
  locale: 'en-GB',
  hiddenTitle: 'Personal training',
  dueNow: 'Due now. Tap to open it.',
  dueIn: (minuteCount: number) => `Due in ${minuteCount} ${minuteCount === 1 ? 'minute' : 'minutes'}.`,
  created: (title: string) => `New task: ${title}`,
  changed: (title: string) => `Task updated: ${title}`,
  cancelled: (title: string) => `Task cancelled: ${title}`,
  dateCancelled: (title: string) => `Date cancelled: ${title}`,
  noLongerDue: 'You no longer need to do it.',
  noLongerDueOn: (date: string) => `No longer due ${date}`,
  dueOn: (date: string) => `Due ${date}`,
  nextDueOn: (date: string) => `Next due ${date}`,
  copiedWeek: 'Your coach has planned new tasks for you.',
  staffReminder: (name: string) => `${name} reminds you to complete this task.`,
  reply: (name: string, title: string) => `${name} replied: ${title}`,
  hiddenReply: 'Tap to read the reply.',
  acknowledgement: (name: string) => `${name} has seen your result.`,
  pain: 'A player reported pain above the limit. Tap to see the result.',
};

const de: typeof en = {
  locale: 'de-DE',
  hiddenTitle: 'Persönliches Training',
  dueNow: 'Jetzt fällig. Tippe zum Öffnen.',
  dueIn: (minuteCount) => `Fällig in ${minuteCount} ${minuteCount === 1 ? 'Minute' : 'Minuten'}.`,
  created: (title) => `Neue Aufgabe: ${title}`,
  changed: (title) => `Aufgabe geändert: ${title}`,
  cancelled: (title) => `Aufgabe entfällt: ${title}`,
  dateCancelled: (title) => `Termin entfällt: ${title}`,
  noLongerDue: 'Du musst sie nicht mehr erledigen.',
  noLongerDueOn: (date) => `Entfällt am ${date}`,
  dueOn: (date) => `Fällig am ${date}`,
  nextDueOn: (date) => `Nächster Termin: ${date}`,
  copiedWeek: 'Dein Trainerteam hat neue Aufgaben für dich geplant.',
  staffReminder: (name) => `${name} erinnert dich an diese Aufgabe.`,
  reply: (name, title) => `${name} hat geantwortet: ${title}`,
  hiddenReply: 'Tippe, um die Antwort zu lesen.',
  acknowledgement: (name) => `${name} hat dein Ergebnis gesehen.`,
  pain: 'Jemand hat Schmerzen über dem Grenzwert gemeldet. Tippe, um das Ergebnis zu sehen.',
};

const TEXTS_BY_LANGUAGE = { en, de };
const REPLY_PREVIEW_LENGTH = 140;

type TaskLabel = Pick<TaskContent, 'title' | 'kind'>;

interface DueTask {
  taskContent: TaskLabel;
  dueAt: number;
}

export type NotificationTexts = ReturnType<typeof getNotificationTexts>;

/** These texts appear on lock screens, so none holds a medical task's title, a reply to one or a pain value. */
export function getNotificationTexts(language: Language) {
  const texts = TEXTS_BY_LANGUAGE[language];
  const getTitle = ({ title, kind }: TaskLabel) =>
    KIND_DEFINITIONS[kind].isMedical ? texts.hiddenTitle : title;

  return {
    describeReminder({ taskContent, dueAt }: DueTask, sendAt: number): NotificationText {
      const minuteCount = Math.ceil((dueAt - sendAt) / MINUTE_MS);
      return {
        title: getTitle(taskContent),
        body: minuteCount > 0 ? texts.dueIn(minuteCount) : texts.dueNow,
      };
    },

    describeTaskChange(
      change: TaskChangeType,
      { taskContent, dueAt, repeatDays }: DueTask & { repeatDays: number[] | null },
      { name, timeZone }: { name: string; timeZone: string },
    ): NotificationText {
      const date = new Intl.DateTimeFormat(texts.locale, {
        timeZone,
        weekday: 'short',
        day: 'numeric',
        month: 'short',
        hour: '2-digit',
        minute: '2-digit',
      }).format(dueAt);
      const dueText = repeatDays ? texts.nextDueOn(date) : texts.dueOn(date);
      const detailsByChange = {
        created: dueText,
        changed: dueText,
        cancelled: texts.noLongerDue,
        dateCancelled: texts.noLongerDueOn(date),
      };
      return {
        title: texts[change](getTitle(taskContent)),
        body: `${name} · ${detailsByChange[change]}`,
      };
    },

    describeCopiedWeek: (teamName: string): NotificationText => ({ title: teamName, body: texts.copiedWeek }),

    describeStaffReminder: (task: TaskLabel, staffName: string): NotificationText => ({
      title: getTitle(task),
      body: texts.staffReminder(staffName),
    }),

    describeReview(task: TaskLabel, authorName: string, replyText: string): NotificationText {
      if (replyText === '') return { title: getTitle(task), body: texts.acknowledgement(authorName) };
      return {
        title: texts.reply(authorName, getTitle(task)),
        body: KIND_DEFINITIONS[task.kind].isMedical
          ? texts.hiddenReply
          : truncateText(replyText, REPLY_PREVIEW_LENGTH),
      };
    },

    describePainAlert: (teamName: string): NotificationText => ({ title: teamName, body: texts.pain }),
  };
}
