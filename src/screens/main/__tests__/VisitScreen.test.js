import {screen} from '@testing-library/react-native';

import RecordingPanel from '@components/visit/RecordingPanel';
import {selectCaseSessions} from '@redux/selectors/evidence';

import {buildCase} from '../../../../test/support/buildRecords';
import {
  buildVisitedCase,
  openTabsDuringVisit,
  openVisit,
  pressWhenEnabled,
} from '../../../../test/support/caseActions';
import {renderApp} from '../../../../test/support/renderApp';

const MEBIBYTE = 1024 * 1024;
const NOTES_LABEL = 'Notes (optional)';

const getLatestSession = ({store}) =>
  selectCaseSessions(store.getState(), 'case-1')[0];

const typeNotes = async (app, notes) => {
  await app.press('End visit');
  await app.user.paste(screen.getByLabelText(NOTES_LABEL), notes);
};

test('the timer ignores a jump of the wall clock', async () => {
  const app = await openVisit();

  await app.controls.jumpWallClock(3_600_000);
  await app.advance(5000);

  expect(screen.getByRole('timer', {name: '0:05'})).toBeOnTheScreen();
});

test('the timer and the level meter do not render the screen again', async () => {
  const app = await openVisit();
  // Each render of the screen creates a new props object.
  const getPanelProps = () => screen.UNSAFE_getByType(RecordingPanel).props;
  const initialProps = getPanelProps();

  await app.advance(5000);

  expect(getPanelProps()).toBe(initialProps);
});

test('shows the location check', async () => {
  await openVisit({deviceState: {position: {lat: 12.97466, lng: 77.5946}}});

  expect(screen.getByText(/Near the expected place/)).toBeOnTheScreen();
  expect(screen.getByText(/340 m away/)).toBeOnTheScreen();
});

test("keeps the reviewer's notes in view during a rework visit", async () => {
  await openVisit({
    records: buildVisitedCase({
      status: 'rework',
      reworkNotes: 'Retake the stock photo.',
    }),
  });

  expect(screen.getByText('Retake the stock photo.')).toBeOnTheScreen();
});

test.each(['android', 'ios'])(
  'shows the pause for a call on %s',
  async platform => {
    const app = await openVisit({deviceState: {platform}});

    await app.updateDevice({isCallActive: true});
    await app.advance(2000);

    expect(screen.getByText('Paused for a phone call')).toBeOnTheScreen();
  },
);

test('says that the camera is not allowed, until it is', async () => {
  const app = await openVisit({deviceState: {permissions: {camera: 'denied'}}});
  await screen.findByText(/can't use the camera yet/);

  await app.press('Allow the camera');

  expect(screen.queryByText(/can't use the camera yet/)).toBeNull();
});

test('says when no sound arrives', async () => {
  const app = await openVisit();

  await app.services.recorder.stop();
  await app.advance(4000);

  expect(screen.getByText('No sound')).toBeOnTheScreen();
});

test.each([
  [200, /low on storage/],
  [30, /Storage is almost full/],
])(
  'warns when %i MB of storage is left',
  async (freeMebibytes, expectedText) => {
    const app = await openVisit();

    await app.updateDevice({freeBytes: freeMebibytes * MEBIBYTE});
    await app.advance(2000);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('full storage ends the visit from the camera, and the case says why', async () => {
  const app = await openVisit();
  await app.press(/^Business,/);

  await app.updateDevice({freeBytes: 5 * MEBIBYTE});
  await app.advance(2000);

  expect(await screen.findByText('Borrower and loan')).toBeOnTheScreen();
  expect(screen.getByText(/This phone ran out of storage/)).toBeOnTheScreen();
});

test('the bar on another screen returns to the visit', async () => {
  const app = await openVisit();
  await app.press('Back');

  await app.press('Return to visit, Kaveri Textiles, Recording');

  expect(
    await screen.findByRole('button', {name: 'End visit'}),
  ).toBeOnTheScreen();
});

describe('ending', () => {
  test('saves the notes', async () => {
    const app = await openVisit();
    await typeNotes(app, 'Stock matches the ledger.');

    await app.press('End and save');
    await screen.findByText('Visit saved.');

    expect(getLatestSession(app).notes).toBe('Stock matches the ledger.');
  });

  test('opens the case, even when the visit was opened from the tabs', async () => {
    const app = await openTabsDuringVisit();
    await app.press(/^Return to visit/);

    await app.press('End visit');
    await app.press('End and save');

    expect(
      await screen.findByRole('button', {name: 'Complete case'}),
    ).toBeOnTheScreen();
  });

  test('warns about a visit without photos', async () => {
    const app = await openVisit();

    await app.press('End visit');

    expect(
      screen.getByText("You haven't taken a photo on this visit."),
    ).toBeOnTheScreen();
  });

  test('Keep recording keeps the typed notes', async () => {
    const app = await openVisit();
    await typeNotes(app, 'Half-written');

    await app.press('Keep recording');
    await app.press('End visit');

    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue(
      'Half-written',
    );
  });

  test('the notes survive a failed save', async () => {
    const app = await openVisit();
    await typeNotes(app, 'Stock matches the ledger.');
    await app.updateDevice({failingOperations: ['storage.setMany']});
    await app.press('End and save');
    await screen.findByText(/Couldn't save this on your phone/);
    await app.updateDevice({failingOperations: []});

    await pressWhenEnabled(app, 'End and save');
    await screen.findByText('Visit saved.');

    expect(getLatestSession(app).notes).toBe('Stock matches the ledger.');
  });
});

describe('an interrupted visit', () => {
  const renderNotice = fields =>
    renderApp({
      records: {
        cases: [buildCase({status: 'in_progress'})],
        meta: [
          {
            id: 'visitNotice',
            reason: 'appClosed',
            caseId: 'case-1',
            sessionId: 'session-1',
            audioDurationMs: 240_000,
            photoCount: 3,
            ...fields,
          },
        ],
      },
    });

  test.each([
    [{}, 'Saved: 4 min of audio and 3 photos.'],
    [{audioDurationMs: 0, photoCount: 0}, 'Saved: no audio and no photos.'],
  ])('with %j says "%s"', async (fields, expectedText) => {
    await renderNotice(fields);

    expect(
      screen.getByText(
        `The app closed while it was recording. ${expectedText}`,
      ),
    ).toBeOnTheScreen();
  });

  test('offers a new visit', async () => {
    const app = await renderNotice();

    await app.press('Start a new visit');

    expect(await screen.findByText('Start this visit?')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    const app = await renderNotice();

    await app.press('Dismiss');
    await app.advance(0);

    expect(screen.queryByText(/was interrupted/)).toBeNull();
  });
});

describe('draft notes', () => {
  const saveDraft = async () => {
    const app = await openVisit();
    await typeNotes(app, 'Half-written');
    await app.press('Keep recording');
    return app;
  };

  test('survive leaving the visit screen', async () => {
    const app = await saveDraft();

    await app.press('Back');
    await app.press(/^Return to visit/);
    await app.press('End visit');

    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue(
      'Half-written',
    );
  });

  test('become the notes of an interrupted visit', async () => {
    const app = await saveDraft();

    await app.updateDevice({freeBytes: 5 * MEBIBYTE});
    await app.advance(2000);
    await screen.findByText(/This phone ran out of storage/);

    expect(getLatestSession(app).notes).toBe('Half-written');
  });

  test('are not saved once the officer has cleared them', async () => {
    const app = await saveDraft();
    await typeNotes(app, '');

    await app.press('End and save');
    await screen.findByText('Visit saved.');

    expect(getLatestSession(app).notes).toBeNull();
  });
});

test("the borrower's details can be edited during the visit", async () => {
  const app = await openVisit();

  await app.press('Edit details');

  expect(await screen.findByLabelText('Loan amount')).toBeOnTheScreen();
});
