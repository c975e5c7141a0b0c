const { launchApp, openTab, pressButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { createRecord } = require('./support/records');

async function starTeams(page, names) {
  await pressButton(page, 'Search');
  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await page
      .getByRole('button', { name: `Add ${name} to favourites`, exact: true })
      .first()
      .click();
  }
}

async function openFavorites(page, names) {
  await launchApp(page);
  await starTeams(page, names);
  await pressButton(page, 'Back');
  await openTab(page, 'Favourites');
}

async function dragElement(page, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  // A finger rests on the handle before it moves.
  await page.waitForTimeout(300);
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: 20,
  });
  await page.mouse.up();
}

const getFavoriteRows = page =>
  page.getByRole('button', { name: /, Football$/ });

test('check 11: the 51st favourite team is refused', async ({
  page,
  postFeed,
}) => {
  // A search returns at most 20 teams, so the 51 teams have three names.
  const towns = ['Akdere', 'Bozyaka', 'Cevizli'];
  const names = towns.flatMap(town =>
    Array.from({ length: 17 }, (_, index) => `${town} ${index + 10}`),
  );
  await postFeed(names.map(name => createRecord({ id: name, home: name })));
  await launchApp(page);
  await pressButton(page, 'Search');

  for (const town of towns) {
    await page.getByRole('searchbox').fill(town);
    for (const name of names.filter(teamName => teamName.startsWith(town))) {
      await pressButton(page, `Add ${name} to favourites`);
    }
  }

  await expect(page.getByText('Favourite limit reached')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Favourites');
  await expect(page.getByText('50 / 50')).toBeVisible();
});

test('dragging reorders favourites', async ({ page }) => {
  await openFavorites(page, ['Galatasaray', 'Trabzonspor']);

  await dragElement(page, page.getByTestId('drag-handle-galatasaray'), {
    y: 70,
  });

  await expect(getFavoriteRows(page)).toHaveText([
    /Trabzonspor/,
    /Galatasaray/,
  ]);
});

test('swiping removes a favourite, and Undo restores it', async ({ page }) => {
  await openFavorites(page, ['Galatasaray', 'Trabzonspor']);

  await dragElement(page, getFavoriteRows(page).first(), { x: -150 });

  await expect(getFavoriteRows(page)).toHaveText([/Trabzonspor/]);
  await pressButton(page, 'Undo');
  await expect(getFavoriteRows(page)).toHaveText([
    /Galatasaray/,
    /Trabzonspor/,
  ]);
});
