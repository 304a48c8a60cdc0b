import { createRoot } from 'react-dom/client';
import { App } from '../src/app';
import { start } from '../src/start';

void start().then(store => {
  createRoot(document.getElementById('root')!).render(<App store={store} />);
});
