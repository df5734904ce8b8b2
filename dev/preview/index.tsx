import { createRoot } from 'react-dom/client';
import { PhoneScreen } from './PhoneScreen';
import { startPreview } from './start-preview';
import { Workbench } from './Workbench';

const MIN_WORKBENCH_WIDTH = 760;

const query = new URLSearchParams(window.location.search);
const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth >= MIN_WORKBENCH_WIDTH && !query.has('framed')) {
  root.render(<Workbench query={query} />);
} else {
  window.preview = startPreview(query);
  void window.preview.then(({ app }) =>
    root.render(<PhoneScreen app={app} hasInsets={query.has('framed')} />),
  );
}
