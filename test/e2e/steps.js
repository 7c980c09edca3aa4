const { expect } = require('./previewTest');

/** Starts from a fresh install and ends on the new scenario's detail. */
async function createScenario(app, { actionTitles = [], photoTitle, query = '' } = {}) {
  await app.open(query);
  await app.press('Get started');
  await app.press('Create');
  await app.fill('Name', 'Leaving home');
  await app.press('Blue', 'radio');
  await app.press('Key', 'radio');
  await app.press('Save');
  if (photoTitle) {
    await app.press('Add action');
    await app.fill('Title', photoTitle);
    await app.press('Requires photo', 'switch');
    await app.press('Save');
  }
  if (actionTitles.length > 0) {
    await app.press('Add several actions');
    await app.fill('One action per line', actionTitles.join('\n'));
    await app.press(/^Add \d+ action/);
  }
  await expect(app.getControl('Add action')).toBeVisible();
}

async function photographItem(app, title) {
  await app.press(title, 'checkbox');
  await app.press('Take photo');
  await app.press('Use');
  await expect(app.getControl(title, 'checkbox')).toBeChecked();
}

/** Resolves to the keys of one of the preview's IndexedDB stores, 'records' or 'photos'. */
function listStoredKeys(page, storeName) {
  return page.evaluate(
    (name) =>
      new Promise((resolve) => {
        indexedDB.open(`listalma-${name}`).onsuccess = ({ target: { result: database } }) => {
          database.transaction(name).objectStore(name).getAllKeys().onsuccess = ({ target }) =>
            resolve(target.result);
        };
      }),
    storeName,
  );
}

function listScheduledRequests(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('notifications')).state.scheduled);
}

module.exports = { createScenario, listScheduledRequests, listStoredKeys, photographItem };
