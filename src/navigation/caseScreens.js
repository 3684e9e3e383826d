import {SCREENS} from '@constants/screens';
import CameraScreen from '@screens/main/CameraScreen';
import CaseDetailScreen from '@screens/main/CaseDetailScreen';
import DeleteMediaScreen from '@screens/main/DeleteMediaScreen';
import EditCaseScreen from '@screens/main/EditCaseScreen';
import EmiCalculatorScreen from '@screens/main/EmiCalculatorScreen';
import PhotoViewerScreen from '@screens/main/PhotoViewerScreen';
import SessionDetailScreen from '@screens/main/SessionDetailScreen';
import VisitScreen from '@screens/main/VisitScreen';

import {withCase} from './withCase';

/** iOS's back swipe would take the horizontal drags of a photo or a seek bar. */
const NO_BACK_SWIPE = {gestureEnabled: false};
const EDGE_BACK_SWIPE = {fullScreenGestureEnabled: false};

export const CASE_SCREENS = [
  {
    name: SCREENS.caseDetail,
    component: withCase(CaseDetailScreen),
    options: EDGE_BACK_SWIPE,
  },
  {
    name: SCREENS.sessionDetail,
    component: withCase(SessionDetailScreen),
    options: EDGE_BACK_SWIPE,
  },
  {
    name: SCREENS.photoViewer,
    component: withCase(PhotoViewerScreen),
    options: NO_BACK_SWIPE,
  },
  {name: SCREENS.editCase, component: withCase(EditCaseScreen)},
  {name: SCREENS.emiCalculator, component: withCase(EmiCalculatorScreen)},
  {name: SCREENS.deleteMedia, component: withCase(DeleteMediaScreen)},
  {name: SCREENS.visit, component: VisitScreen},
  {name: SCREENS.camera, component: CameraScreen},
];
