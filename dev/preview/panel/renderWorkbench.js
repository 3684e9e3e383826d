import {createRoot} from 'react-dom/client';
import Workbench from './Workbench.js';
import './panel.css';

export const renderWorkbench = container =>
  createRoot(container).render(<Workbench />);
