import {createRoot} from 'react-dom/client';
import PreviewPage from './PreviewPage.js';
import './panel.css';

export const renderPreviewPage = container =>
  createRoot(container).render(<PreviewPage />);
