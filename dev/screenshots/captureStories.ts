import { expect, test, type Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Channel } from 'storybook/internal/channels';
import type { Variant } from './variants';

const MAX_PAGE_HEIGHT = 2400;
/** Longer than the skeleton's delay. */
const SETTLE_MS = 250;

interface StoryEntry {
  id: string;
  importPath: string;
  exportName: string;
}

declare global {
  interface Window {
    __STORYBOOK_ADDONS_CHANNEL__: Channel;
  }
}

async function openStorybook(
  page: Page,
  { phone, colorScheme, fontScale = 1 }: Variant,
  storyId: string,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: phone.insets,
  });
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
  await page.setViewportSize(phone);
  await page.route('/favicon.ico', route => route.fulfill({ body: '' }));
  await page.goto(`/iframe.html?id=${storyId}&globals=fontScale:${fontScale}`);
}

/** Much faster than loading the page again. */
async function selectStory(page: Page, storyId: string): Promise<void> {
  await page.evaluate(
    id =>
      window.__STORYBOOK_ADDONS_CHANNEL__.emit('setCurrentStory', {
        storyId: id,
      }),
    storyId,
  );
}

/** Scales text as a phone would. It ignores `maxFontSizeMultiplier`, so it is the stricter case. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(scale => {
    [...document.querySelectorAll<HTMLElement>('[dir], input, textarea')]
      .map(element => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => fontFamily.includes('Pretendard'))
      .forEach(({ element, fontSize, lineHeight }) => {
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      });
  }, fontScale);
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('#storybook-root div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function captureStory(
  page: Page,
  { phone, fontScale, isFullLength }: Variant,
  storyId: string,
  imagePath: string,
): Promise<void> {
  await page.setViewportSize(phone);
  await page
    .locator(`[data-story-id="${storyId}"]`)
    .waitFor({ state: 'attached', timeout: 60_000 });
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  if (fontScale) {
    await scaleText(page, fontScale);
  }
  if (isFullLength) {
    const height = Math.min(
      phone.height + (await measureScrollOverflow(page)),
      MAX_PAGE_HEIGHT,
    );
    await page.setViewportSize({ width: phone.width, height });
  }
  await page.screenshot({ path: imagePath });
}

const storyFiles = readdirSync('src', {
  recursive: true,
  encoding: 'utf8',
}).filter(file => file.endsWith('.stories.tsx'));

for (const file of storyFiles) {
  const viewName = path.basename(file, '.stories.tsx');

  test(viewName, async ({ page, request }, { project }) => {
    const variant = project.metadata as Variant;
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message =>
        message.type() === 'error' &&
        errors.push(`${message.text()} (${message.location().url})`),
    );
    const index: { entries: Record<string, StoryEntry> } = await (
      await request.get('/index.json')
    ).json();
    const stories = Object.values(index.entries).filter(story =>
      story.importPath.endsWith(`/${viewName}.stories.tsx`),
    );

    for (const story of stories) {
      await (story === stories[0]
        ? openStorybook(page, variant, story.id)
        : selectStory(page, story.id));
      await captureStory(
        page,
        variant,
        story.id,
        `screenshots/${viewName}/${story.exportName}-${variant.name}.png`,
      );
    }
    expect(errors).toEqual([]);
  });
}
