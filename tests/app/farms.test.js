import {
  act, fireEvent, screen, waitFor,
} from '@testing-library/react-native';
import { disk } from '../support/native/asyncStorage';
import { mapPage } from '../support/native/webview';
import { MESSY } from '../support/plotFiles';
import {
  choose, createSite, exportedFiles, figure, importFile, openSite, press, resetPhone, startInSite, type,
} from '../support/renderApp';

const expectRows = (names) => waitFor(() => expect(
  screen.queryAllByRole('button', { name: / · .*, (Point|Boundary)$/ }).map((row) => row.props.accessibilityLabel.split(',')[0]),
).toEqual(names));

beforeEach(async () => {
  resetPhone();
  await startInSite();
  await importFile('messy.csv', MESSY);
});

test('readiness counts the site, and each figure filters the list', async () => {
  expect(await figure('Ready: 1')).toBeVisible();
  expect(await figure('Warnings: 5')).toBeVisible();
  await press('Errors: 1', 'checkbox');
  await expectRows(['Grand Point']);
  expect(screen.getByRole('button', { name: /^Grand Point,/ })).toHaveTextContent(/Polygon required over 4 ha/);
  await press('Errors: 1', 'checkbox');
  await press('Coffee: 1 farm · 2 ha', 'checkbox');
  await expectRows(['Axes Inversés']);
});

test('search ignores accents and word order; filters narrow it further', async () => {
  await type('Search farms', 'kone awa');
  await expectRows(['Awa Koné']);
  await type('Search farms', 'p');
  await press('Filter');
  await press('Boundary', 'checkbox');
  await press('Show 1 farm');
  await expectRows(['Premier Voisin']);
});

test('deleting one of two overlapping farms clears the other\'s warning', async () => {
  await press(/^Premier Voisin,.*Overlap/);
  await press('Open the other farm');
  await screen.findByRole('heading', { name: 'Second Voisin' });
  await press('Delete farm');
  await press('Delete');
  expect(await screen.findByText('This plot passes every check.')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Premier Voisin' })).toBeVisible();
});

test.each([
  ['Taille Fausse', 'Use the computed size'],
  ['Axes Inversés', 'Swap latitude and longitude'],
])('%s is mended by "%s"', async (name, mend) => {
  await press(new RegExp(`^${name},`));
  await press(mend);
  expect(await screen.findByText('This plot passes every check.')).toBeVisible();
  await press('Back');
  expect(await figure('Ready: 2')).toBeVisible();
});

test('"Select all shown" and "Set commodity" change only the farms shown', async () => {
  await press(/^Other: 1 farm/, 'checkbox');
  await expectRows(['Sans Produit']);
  await press('Select');
  await press('Select all shown');
  await press('Set commodity');
  await choose('Commodity', 'rubber');
  await press('Save');
  await press('Show all farms');
  expect(await figure('Rubber: 1 farm · 1.25 ha')).toBeVisible();
  expect(await figure(/^Cocoa: 5 farms/)).toBeVisible();
  expect(await figure('Ready: 2')).toBeVisible();
});

test('"Move to site" takes the farms out of this site and into the one chosen last', async () => {
  await press('Back');
  await createSite('Hilltop');
  await createSite('Lakeside');
  await openSite('North Ridge');
  await press('Select');
  await press(/^Awa Koné,/, 'checkbox');
  await press('Move to site');
  await choose('Site', 'Hilltop');
  await choose('Site', 'Lakeside');
  await press('Move');
  expect(await screen.findByRole('heading', { name: '6 farms' })).toBeVisible();
  await press('Back');
  await openSite('Lakeside');
  await expectRows(['Awa Koné']);
});

describe('the queue', () => {
  test('each kind of finding is counted, follows the search and the other filters, and filters the list', async () => {
    await press('Overlap: 2', 'checkbox');
    await expectRows(['Premier Voisin', 'Second Voisin']);
    await type('Search farms', 'second');
    expect(await figure('Overlap: 1')).toBeChecked();
    expect(await figure('Errors: 0')).toBeVisible();
    await press('Clear search');
    await press('Overlap: 2', 'checkbox');
    await press(/^Coffee: 1 farm/, 'checkbox');
    expect(await figure('Warnings: 1')).toBeVisible();
    expect(screen.queryByRole('checkbox', { name: /^Overlap:/ })).toBeNull();
  });

  test('sorting again turns the order round, and the details step through it', async () => {
    await press('Warnings: 5', 'checkbox');
    await press('Sort');
    await press('Name');
    await expectRows(['Axes Inversés', 'Premier Voisin', 'Sans Produit', 'Second Voisin', 'Taille Fausse']);
    await press('Sort');
    await press('Name, Ascending');
    await expectRows(['Taille Fausse', 'Second Voisin', 'Sans Produit', 'Premier Voisin', 'Axes Inversés']);
    await press(/^Taille Fausse,/);
    await press('Use the computed size');
    await screen.findByText('This plot passes every check.');
    await press('Next');
    expect(await screen.findByRole('heading', { name: 'Second Voisin' })).toBeVisible();
  });

  test('a kind of warning is accepted for all that show, and those plots can be found again', async () => {
    await press('Overlap: 2', 'checkbox');
    await press('Accept all 2');
    await type(/^Note/, 'Shared hedge');
    await press(/^Accept on/);
    await press('Accepted: 2', 'checkbox');
    await expectRows(['Premier Voisin', 'Second Voisin']);
    expect(await figure('Ready: 3')).toBeVisible();
  });

  test('an old search or filter does not hide what an import brings', async () => {
    await press('Errors: 1', 'checkbox');
    await type('Search farms', 'grand');
    await importFile('new.csv', 'farmer_name,commodity,latitude,longitude,size\nNouveau Venu,cocoa,6.219517,-2.491631,1');
    expect(await screen.findByRole('button', { name: /^Nouveau Venu,/ })).toBeVisible();
    expect(screen.getByRole('heading', { name: '8 farms' })).toBeVisible();
  });
});

const CODED = `plot_id,member_id,farmer_name,village,commodity,latitude,longitude,size
M1-1,M1,Ama Mensah,Kibo,cocoa,6.219517,-2.491631,1
M1-10,M1,Ama Mensah,Kibo,cocoa,6.220517,-2.492631,1
K7,M2,Kofi Mensah,Tamale,coffee,6.221517,-2.493631,1`;

test('pasted codes give their plots, and say which are missing or filtered out', async () => {
  await importFile('coded.csv', CODED);
  await type('Search farms', 'Please check "M1-1", K7 and M1-7.');
  await expectRows(['Ama Mensah', 'Kofi Mensah']);
  expect(screen.getByText('M1-1 · Kibo')).toBeVisible();
  expect(screen.getByText('K7 · M2 · Tamale')).toBeVisible();
  expect(screen.getByText('1 code is not in this site')).toBeVisible();
  expect(screen.getByText('M1-7')).toBeVisible();
  await press('Errors: 0', 'checkbox');
  expect(await screen.findByText('The filters hide 2 plots with these codes.')).toBeVisible();
});

describe('a selection', () => {
  const selectTwoAndHideOne = async () => {
    await press('Select');
    await press(/^Awa Koné,/, 'checkbox');
    await press('Errors: 1', 'checkbox');
    await screen.findByRole('heading', { name: '1 of 7 farms' });
    await press('Select all shown');
    await screen.findByRole('heading', { name: '2 selected · 1 hidden' });
  };
  const confirm = (name) => {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  };

  test('Delete names its farms, and leaves the hidden ones', async () => {
    await selectTwoAndHideOne();
    await press('Delete');
    expect(await screen.findByRole('heading', { name: 'Delete this farm?' })).toBeVisible();
    expect(screen.queryByText(/Awa Koné/)).toBeNull();
    confirm('Delete');
    await press('Show all farms');
    expect(await screen.findByRole('heading', { name: '6 farms' })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Awa Koné,/ })).toBeVisible();
  });

  test('the hidden ones are deleted once that is asked for', async () => {
    await selectTwoAndHideOne();
    await press('Delete');
    fireEvent(screen.getByLabelText(/^Also delete/), 'valueChange', true);
    expect(screen.getByText('Grand Point, Awa Koné')).toBeVisible();
    confirm('Delete');
    expect(await screen.findByRole('heading', { name: '0 of 5 farms' })).toBeVisible();
  });

  const ACTIONS = {
    Delete: ['Delete', async () => {}],
    'Move to site': ['Move', () => choose('Site', 'Lakeside')],
    'Set commodity': ['Save', () => choose('Commodity', 'rubber')],
  };
  test.each(Object.keys(ACTIONS).flatMap((action) => [[action, 'read'], [action, 'write']]))(
    'Cancel stops "%s" during a slow %s',
    async (action, slowOperation) => {
      const [confirmLabel, fillIn] = ACTIONS[action];
      await press('Back');
      await createSite('Lakeside');
      await openSite('North Ridge');
      await press('Select');
      await press('Select all shown');
      await press(action);
      await fillIn();
      await waitFor(() => expect(screen.getAllByRole('button', { name: confirmLabel }).at(-1)).toBeEnabled());

      let resume;
      disk.beforeCall = ({ operation, database }) => {
        if (operation !== slowOperation || database !== 'records' || resume) return null;
        return new Promise((resolve) => {
          resume = resolve;
        });
      };
      confirm(confirmLabel);
      await waitFor(() => expect(resume).toBeDefined());
      await press('Cancel');
      resume();
      await screen.findByText('Cancelled. Nothing was changed.');
      expect(await screen.findByRole('heading', { name: '7 farms' })).toBeVisible();
      expect(await figure(/^Cocoa: 5 farms/)).toBeVisible();
    },
  );

  test('a move keeps an inherited country, and leaves a farm whose plot ID is taken', async () => {
    const createSiteIn = async (name, country) => {
      await press('Create site');
      await type('Site name', name);
      await press(/^Country:/);
      await type('Search countries', country);
      await press(new RegExp(`^${country},`));
      await press('Save site');
      await openSite(name);
    };
    await press('Back');
    await createSiteIn('Lakeside', 'Togo');
    await importFile('one.csv', 'plot_id,farmer_name,commodity,latitude,longitude,size\nk 7,Esi Badu,cocoa,6.3111,-2.5111,1');
    await press('Back');
    await createSiteIn('Hillside', 'Ghana');
    await importFile('coded.csv', CODED);
    await press('Select');
    await press('Select all shown');
    await press('Move to site');
    await choose('Site', 'Lakeside');
    expect(await screen.findByText('1 farm stays here: Lakeside already has its plot ID')).toBeVisible();
    expect(screen.getByText('Kofi Mensah (K7)')).toBeVisible();
    expect(screen.getByText('2 farms keep this site’s country, Ghana.')).toBeVisible();
    await press('Move');
    await expectRows(['Kofi Mensah']);
    await press('Back');
    await openSite('Lakeside');
    const [{ text }] = await exportedFiles('CSV');
    expect(text.match(/,(GH|TG)\b/g).sort()).toEqual([',GH', ',GH', ',TG']);
  });
});

describe('the site map', () => {
  const last = (kind) => mapPage.received(kind).at(-1);

  test('says that a plot is out of view, and shows it when asked', async () => {
    await press('Map');
    await screen.findByText('1 plot lies far from the others.');
    expect(last('region').region[1]).toBeGreaterThan(6);
    await press('Show all');
    expect(last('region').region[1]).toBe(-2.471234);
  });

  test('marks a tapped point, until a filter hides it', async () => {
    await press('Map');
    await waitFor(() => expect(last('plots').plots).toHaveLength(7));
    const { id, point } = last('plots').plots.find(({ tone }) => tone === 'error');
    await act(async () => mapPage.tell({ type: 'press', plotId: id }));
    await expectRows(['Grand Point']);
    expect(last('shape').markers).toContainEqual(expect.objectContaining({ kind: 'pin', point }));
    await press('Ready: 1', 'checkbox');
    await expectRows([]);
    expect(last('shape').markers).toEqual([]);
  });
});
