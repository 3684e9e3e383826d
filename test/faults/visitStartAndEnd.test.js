import {selectCaseMedia} from '@redux/selectors/evidence';
import {selectRunningSession} from '@redux/selectors/visit';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {fetchReport} from './support/backOffice';
import {setUpAssignedCase, setUpRunningVisit} from './support/officer';

describe('starting and ending', () => {
  test('Start visit pressed twice starts one visit', async () => {
    const {phone, caseId} = await setUpAssignedCase();

    await Promise.all([
      phone.store.dispatch(startVisit(caseId)),
      phone.dispatch(startVisit(caseId)),
    ]);

    expect((await fetchReport(caseId)).sessions).toHaveLength(1);
  });

  test('End visit pressed twice saves one recording', async () => {
    const {phone, caseId} = await setUpRunningVisit();

    await Promise.all([
      phone.store.dispatch(endVisit()),
      phone.dispatch(endVisit()),
    ]);

    expect(phone.select(selectCaseMedia, caseId)).toHaveLength(1);
    expect(phone.link.listRequests('POST /sessions')).toHaveLength(2);
  });

  test.each(['location', 'microphone', 'notifications'])(
    'a visit does not start without the %s permission',
    async name => {
      const {phone, caseId} = await setUpAssignedCase({
        permissions: {[name]: 'blocked'},
      });

      await expect(phone.dispatch(startVisit(caseId))).rejects.toMatchObject({
        code: 'permission_required',
        details: {name, status: 'blocked'},
      });
    },
  );

  test.each([
    ['recorder.start', 'recording_failed'],
    ['storage.setMany', 'save_failed'],
  ])('a failure of %s leaves no visit running', async (operation, code) => {
    const {phone, caseId} = await setUpAssignedCase();
    await phone.update({failingOperations: [operation]});

    await expect(phone.dispatch(startVisit(caseId))).rejects.toMatchObject({
      code,
    });

    expect(phone.select(selectRunningSession)).toBeNull();
    expect(phone.controls.getNotification()).toBeNull();
  });
});
