import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage';

const MIN_FRAMED_WINDOW_WIDTH_PX = 700;

if (window.innerWidth < MIN_FRAMED_WINDOW_WIDTH_PX) {
  location.replace('/app.html');
} else {
  createRoot(document.getElementById('root')!).render(<PreviewPage />);
}
