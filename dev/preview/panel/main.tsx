import { createRoot } from 'react-dom/client';
import { Preview } from './Preview';

createRoot(document.body).render(<Preview />);
