import type { Page } from '@playwright/test';

import { TASK_KINDS, type TaskKind } from '@/logic/model/taskContent';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';

import {
  addCustomExercise,
  applyTemplate,
  getTitleField,
  openNewTask,
  selectKind,
  selectPlayers,
  submitTask,
} from './editorSteps';
import { expect, getVisibleText, test } from './fixtures';
import { expectResultRow, markDone, pressButton } from './playerSteps';

const PLAYER_NAME = 'Mia Kern';
const TITLE = 'Week 1 homework';

interface KindScenario {
  /** Runs in the editor with the kind selected. */
  prescribeTask(page: Page): Promise<void>;
  /** Starts in Task Detail and ends before "Mark done". */
  performTask(page: Page): Promise<void>;
  expectedMetrics: string[];
}

/** Presses Done in each step of a guided session, once the step's text is shown. */
async function completeSteps(page: Page, stepTexts: (string | RegExp)[]): Promise<void> {
  for (const stepText of stepTexts) {
    await expect(getVisibleText(page, stepText)).toBeVisible();
    await pressButton(page, 'Done');
  }
}

async function expectSessionComplete(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'Session complete' }).waitFor();
}

const SCENARIO_BY_KIND: Record<TaskKind, KindScenario> = {
  athletic: {
    prescribeTask: (page) => applyTemplate(page, 'Speed and jump tests'),
    async performTask(page) {
      await pressButton(page, 'Guide me');
      const textsByExercise = { '30 m sprint': '4,52', 'Shuttle run': '10.8', 'Standing long jump': '205' };
      for (const [name, text] of Object.entries(textsByExercise)) {
        await page.getByRole('textbox', { name }).fill(text);
        await pressButton(page, 'Done');
      }
      await expectSessionComplete(page);
    },
    expectedMetrics: ['30 m sprint 4.52 s', 'Standing long jump 205 cm', 'Sets 3'],
  },
  run: {
    prescribeTask: (page) => applyTemplate(page, 'Easy 5 km'),
    async performTask(page) {
      await expect(page.getByRole('button', { name: 'Start run' })).toBeVisible();
      await page.getByRole('textbox', { name: 'Distance' }).fill('7,5');
      await page.getByRole('textbox', { name: 'Time' }).fill('37:30');
    },
    expectedMetrics: ['Pace 5:00/km', 'Distance 7.5 km', 'Of plan 150%'],
  },
  cooldown: {
    prescribeTask: (page) => addCustomExercise(page, 'Shake out', { Time: '2' }),
    async performTask(page) {
      await pressButton(page, 'Guide me');
      await expectSessionComplete(page);
      await page.getByRole('radio', { name: 'Soreness 7' }).click();
    },
    // 5 s to get ready and 2 s of work.
    expectedMetrics: ['Soreness 7', 'Minutes 7 s'],
  },
  strength: {
    prescribeTask: (page) => addCustomExercise(page, 'Front squat', { Reps: '8', Weight: '42,5' }),
    async performTask(page) {
      await pressButton(page, 'Guide me');
      await completeSteps(page, [/^Set 1 of 3/]);
      await expect(page.getByRole('timer')).toBeVisible();
      await pressButton(page, 'Skip');
      await page.getByRole('textbox', { name: 'Front squat, set 2: reps' }).fill('6');
      await pressButton(page, 'Done');
      await expect(page.getByRole('timer')).toBeVisible();
      await pressButton(page, 'Skip');
      await pressButton(page, 'Done');
      await expectSessionComplete(page);
    },
    // (8 + 6 + 8) × 42.5 kg.
    expectedMetrics: ['Volume 935 kg', 'Sets 3'],
  },
  stretching: {
    prescribeTask: (page) => addCustomExercise(page, 'Toe touch', { Time: '3' }),
    async performTask(page) {
      await pressButton(page, 'Guide me');
      await expectSessionComplete(page);
      expect(await page.evaluate('getSpokenTexts()')).toContain('Get ready: Toe touch');
    },
    expectedMetrics: ['Minutes 8 s', 'Exercises 1'],
  },
  rehab: {
    async prescribeTask(page) {
      await addCustomExercise(page, 'Step-down', { Reps: '12' });
      await selectPlayers(page, [PLAYER_NAME]);
    },
    async performTask(page) {
      await pressButton(page, 'Guide me');
      await completeSteps(page, [/^Set 1 of 2/, 'Last one. Finish well!']);
      await expectSessionComplete(page);
      await page.getByRole('radio', { name: 'Pain 6' }).click();
      await expect(getVisibleText(page, 'Stop training now')).toBeVisible();
    },
    expectedMetrics: ['Pain 6', 'Sets 2'],
  },
  other: {
    prescribeTask: (page) => applyTemplate(page, 'Ready for match day'),
    async performTask(page) {
      await page.getByRole('checkbox', { name: 'Pack your kit' }).click();
      await pressButton(page, 'Guide me');
      await completeSteps(page, ['Exercise 2 of 4', 'Exercise 3 of 4']);
      await expect(getVisibleText(page, 'Exercise 4 of 4')).toBeVisible();
      await pressButton(page, 'Skip');
      await expectSessionComplete(page);
    },
    expectedMetrics: ['Exercises 3'],
  },
};

for (const kind of TASK_KINDS) {
  test(`${kind}: from the editor through the player's session to Task Results`, async ({ openApp }) => {
    const { prescribeTask, performTask, expectedMetrics } = SCENARIO_BY_KIND[kind];
    const { coach, players } = await createTestTeam(createDevContext(), { players: [PLAYER_NAME] });
    const coachPage = await openApp(coach, '/', { viewport: { width: 1280, height: 800 } });
    await openNewTask(coachPage);
    await selectKind(coachPage, kind);
    await prescribeTask(coachPage);
    await getTitleField(coachPage).fill(TITLE);
    await submitTask(coachPage);
    await coachPage.getByRole('button', { name: new RegExp(`^${TITLE},`) }).click();

    const playerPage = await openApp(players[0]!);
    await playerPage.getByRole('button', { name: TITLE }).click();
    await performTask(playerPage);
    await markDone(playerPage, TITLE);

    await expectResultRow(coachPage, PLAYER_NAME, ['Done', ...expectedMetrics]);
  });
}
