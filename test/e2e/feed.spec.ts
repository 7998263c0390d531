import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Post } from '@/logic/model/post';
import { getRunPath } from '@/logic/paths';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import { createTestTeam, type TestUser } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { getTeamCollection, readDocuments } from '@functions/documents';
import { buildPostDocument, buildRunDocument } from '@test/support/statisticsDocuments';

import { expect, test } from './fixtures';
import { advanceRun, finishRecording, startRecording } from './runControls';

const getReaction = (page: Page) => page.getByRole('checkbox', { name: /^Thumbs up/ });

async function arrangeTeam() {
  const context = createDevContext();
  const { teamId, coach, players } = await createTestTeam(context, { players: ['Mia Kern', 'Ada Obi'] });
  const [mia, ada] = players as [TestUser, TestUser];
  const posts = getTeamCollection(context, teamId, 'posts');
  async function savePost(fields: Partial<Post>): Promise<void> {
    const post = buildPostDocument({ teamId, authorId: mia.userId, ...fields });
    await posts.doc(post.id).set(post);
  }
  return { context, teamId, coach, mia, ada, savePost, readPosts: () => readDocuments(posts) };
}

async function selectPostAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'More actions for Post by Mia Kern' }).click();
  await page.getByRole('button', { name }).click();
}

test('acceptance 11: a recorded and shared free run appears in Team Analysis and in the Feed', async ({
  openApp,
}) => {
  const { context, coach, mia } = await arrangeTeam();
  const page = await openApp(mia);
  await page.getByRole('button', { name: 'Record a free run' }).first().click();
  await startRecording(page);
  await advanceRun(page, 300);
  await finishRecording(page);
  await page.getByRole('button', { name: 'Share to team' }).click();
  await page.getByRole('textbox', { name: /^Add a few words/ }).fill('Around the lake');
  await page.getByRole('button', { name: 'Post to feed' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  // 300 s at about 4 m per second are about 1.2 km.
  const cardText = /Mia Kern.*Free runAround the lake1\.[12]\dkm/;
  await expect(page.getByRole('article')).toHaveText(cardText);

  const coachPage = await openApp(coach, '/feed');
  await expect(coachPage.getByRole('article')).toHaveText(cardText);
  await coachPage.getByRole('tab', { name: 'Progress' }).click();
  await coachPage
    .getByRole('group', { name: 'Free runs', exact: true })
    .getByRole('button', { name: /Mia Kern.* 1\.[12]\d? km/ })
    .click();
  const runs = await readDocuments(context.firestore.collection('runs').where('userId', '==', mia.userId));
  expect(runs).toMatchObject([{ free: true }]);
  await expect(coachPage).toHaveURL(`/runs/${runs[0]!.id}`);
  await expect(coachPage.getByRole('heading', { name: 'Mia Kern' })).toBeVisible();
});

test('an offered personal best is posted offline, uploads once, saves as a picture and can be deleted', async ({
  openApp,
}) => {
  const { context, teamId, mia, readPosts } = await arrangeTeam();
  for (const [ageDays, best5KmSec] of [
    [20, 1459],
    [1, 1421],
  ] as const) {
    const run = buildRunDocument({
      teamId,
      userId: mia.userId,
      best5KmSec,
      endedAt: Date.now() - ageDays * DAY_MS,
    });
    await context.firestore.doc(getRunPath(run.id)).set(run);
  }
  const page = await openApp(mia, '/progress');
  await page.getByRole('button', { name: 'Share: New 5 km best' }).click();
  await page.context().setOffline(true);
  const textField = page.getByRole('textbox', { name: /^Add a few words/ });
  await textField.fill('x'.repeat(281));
  await page.getByRole('button', { name: 'Post to feed' }).click();
  await expect(page.getByText('Use up to 280 characters.')).toBeVisible();
  await textField.fill('Finally under 24!');
  await page.getByRole('button', { name: 'Post to feed' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Achievement' })).toBeHidden();

  await page.getByRole('tab', { name: 'Feed' }).click();
  const card = page.getByRole('article');
  await expect(card).toHaveText(/Waiting to upload.*New 5\skm best.*Finally under 24!.*23:41.*−38\ss/);
  expect(await readPosts()).toEqual([]);
  await page.context().setOffline(false);
  await expect(getReaction(page)).toBeEnabled();
  expect(await readPosts()).toHaveLength(1);

  await selectPostAction(page, 'Share as a picture');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share picture' }).click(),
  ]);
  expect((await readFile(await download.path())).toString('latin1', 1, 4)).toBe('PNG');

  await selectPostAction(page, 'Delete post');
  await page
    .getByRole('dialog', { name: 'Delete your post?' })
    .getByRole('button', { name: 'Delete post' })
    .click();
  await expect(page.getByText('Nothing shared yet')).toBeVisible();
  expect(await readPosts()).toEqual([]);
});

test('reactions count live on every device and can be taken back, and staff remove the post', async ({
  openApp,
}) => {
  const { coach, ada, savePost } = await arrangeTeam();
  const pages = await Promise.all([openApp(coach, '/feed'), openApp(ada, '/feed')]);
  const [coachPage, adaPage] = pages;
  await expect(adaPage.getByText('Nothing shared yet')).toBeVisible();
  await savePost({});

  await Promise.all(pages.map((page) => getReaction(page).click()));
  for (const page of pages) await expect(getReaction(page)).toHaveText('2');
  await getReaction(coachPage).click();
  for (const page of pages) await expect(getReaction(page)).toHaveText('1');
  await expect(getReaction(coachPage)).not.toBeChecked();
  await expect(getReaction(adaPage)).toBeChecked();
  await expect(adaPage.getByRole('article').getByRole('button')).toHaveCount(0);

  await selectPostAction(coachPage, 'Remove post');
  await coachPage
    .getByRole('dialog', { name: 'Remove this post?' })
    .getByRole('button', { name: 'Remove post' })
    .click();
  await expect(adaPage.getByText('Nothing shared yet')).toBeVisible();
});

test('the feed pages back to its first post, and a post from a wrong clock does not stay on top', async ({
  openApp,
}) => {
  const { ada, savePost } = await arrangeTeam();
  await Promise.all(
    Array.from({ length: 22 }, (_, index) =>
      savePost({ text: `Earlier post ${index + 1}`, createdAt: Date.now() - (index + 1) * 6 * HOUR_MS }),
    ),
  );
  await savePost({ text: 'Wrong clock', createdAt: Date.now() + 365 * DAY_MS });
  await savePost({ text: 'Latest post' });
  const page = await openApp(ada, '/feed');

  const getTop = async (text: string) => (await page.getByText(text).boundingBox())?.y ?? NaN;
  await expect
    .poll(async () => (await getTop('Wrong clock')) - (await getTop('Latest post')))
    .toBeGreaterThan(0);
  await page.getByText('Latest post').hover();
  for (const target of [
    page.getByRole('heading', { name: 'Yesterday' }),
    page.getByText('Earlier post 22'),
  ]) {
    await expect
      .poll(async () => (await target.isVisible()) || page.mouse.wheel(0, 400), { intervals: [100] })
      .toBe(true);
  }
});
