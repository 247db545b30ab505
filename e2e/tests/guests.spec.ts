import { expect, test } from '../support/fixtures';

test.describe('from contacts', () => {
  test('a contact becomes a guest with name, company and source', async ({ app }) => {
    await app.openNewReceipt();

    await app.pressButtons('From contacts', 'Dr. Anna Müller');

    await expect(app.getButton('Dr. Anna Müller, Nordwerk GmbH, Contact')).toBeVisible();
  });

  test('a denied permission is explained and opens manual entry', async ({ app }) => {
    await app.openNewReceipt({ contacts: 'denied' });

    await app.pressButtons('From contacts');

    await expect(app.getText(/no access to your contacts/)).toBeVisible();
    await expect(app.getField('Name')).toBeFocused();
  });

  test('a contact without a personal name prefills the company', async ({ app }) => {
    await app.openNewReceipt();

    await app.pressButtons('From contacts', 'Helio Logistik AG');

    await expect(app.getField('Company')).toHaveValue('Helio Logistik AG');
  });
});

test.describe('from favourites', () => {
  test.beforeEach(({ app }) => app.openNewReceipt({ seed: 'sample' }));

  test('the selection outlasts a search', async ({ app, page }) => {
    await app.pressButtons('From favourites');
    await app.tapControl(app.getControl('checkbox', /^Claire/));
    await page.getByRole('searchbox').fill('yilmaz');
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await app.tapControl(app.getControl('checkbox', /^Emre/));

    await app.pressButtons('Add 2 guests');

    await expect(app.getButton(/^Remove (Claire|Emre)/)).toHaveCount(2);
  });

  test('a guest from contacts cannot be selected again', async ({ app, page }) => {
    await app.pressButtons('From contacts');
    await page.getByRole('dialog').getByText('Dr. Anna Müller').click();

    await app.pressButtons('From favourites');

    await expect(app.getText('Added')).toBeVisible();
    await expect(app.getControl('checkbox', /Anna/)).toBeHidden();
  });

  test('a chip adds its guest and is no longer offered', async ({ app }) => {
    await app.pressButtons('Emre Yılmaz');

    await expect(app.getButton('Emre Yılmaz, Nordwerk GmbH')).toBeVisible();
    await expect(app.getButton('Emre Yılmaz')).toBeHidden();
  });

  test('a match for the typed name fills the company', async ({ app }) => {
    await app.pressButtons('Add manually');
    await app.getField('Name').pressSequentially('kraemer');

    await app.pressButtons(/^Tobias Krämer/);

    await expect(app.getField('Company')).toHaveValue('Krämer & Söhne KG');
  });
});

test.describe('manual entry', () => {
  test.beforeEach(({ app }) => app.openNewReceipt());

  test('"Next guest" keeps the company and returns to the name', async ({ app, page }) => {
    await app.pressButtons('Add manually');
    await app.getField('Name').fill('Ayşe Yıldız');
    await app.getField('Company').fill('Helio AG');

    await app.pressButtons('Next guest');
    await expect(app.getField('Name')).toBeEmpty();
    await page.keyboard.type('Łukasz Wójcik');
    await app.pressButtons('Done');

    await expect(app.getButton(/, Helio AG$/)).toHaveText([/Ayşe Yıldız/, /Łukasz Wójcik/]);
  });

  test('an edited guest can be saved as a favourite', async ({ app }) => {
    await app.addGuest('Lena Hoffmann');
    await app.pressButtons('Lena Hoffmann');
    await app.getField('Company').fill('Helio AG');
    await app.tapControl(app.getControl('switch', 'Save as favourite'));

    await app.pressButtons('Done', 'Back');

    await app.openFavourites('person');
    await expect(app.getButton('Lena Hoffmann, Helio AG')).toBeVisible();
  });
});
